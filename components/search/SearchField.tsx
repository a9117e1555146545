import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONT_FAMILY } from '../../constants/fonts';
import { CORNER, MIN_TOUCH_SIZE, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { MAX_QUERY_LENGTH } from '../../lib/search/query';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface SearchFieldProps {
    query: string;
    onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
    const palette = usePalette();
    const inputRef = useRef<TextInput>(null);
    const colors = { color: palette.text, backgroundColor: palette.surface, borderColor: palette.hairline };

    function clearQuery(): void {
        onChange('');
        inputRef.current?.focus();
    }

    return (
        <View style={styles.field}>
            <TextInput
                ref={inputRef}
                role="searchbox"
                aria-label="Search cards and the glossary"
                placeholder="Find a term"
                placeholderTextColor={palette.foreground.neutral}
                keyboardAppearance={palette.scheme}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="search"
                maxLength={MAX_QUERY_LENGTH}
                value={query}
                onChangeText={onChange}
                style={[styles.input, colors]}
            />
            <View style={styles.icon}>
                <Icon glyph={Search} />
            </View>
            {query !== '' && (
                <IconButton
                    icon={CircleX}
                    tone="neutral"
                    label="Clear search"
                    onPress={clearQuery}
                    style={styles.clearButton}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { justifyContent: 'center' },
    input: {
        minHeight: 48,
        borderWidth: 1,
        borderRadius: CORNER.panel,
        paddingHorizontal: MIN_TOUCH_SIZE,
        paddingVertical: SPACE.sm,
        fontFamily: FONT_FAMILY.regular,
        fontSize: 16,
    },
    icon: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
    clearButton: { position: 'absolute', right: 0 },
});
