import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../../constants/theme';
import { PaletteContext } from '../../contexts/PaletteContext';
import type { UserStore } from '../../lib/journal/userStore';
import { SETTINGS_RECORD } from '../../lib/settings/settings';

const subscribeToNothing: UserStore['subscribe'] = () => () => undefined;

interface PaletteProviderProps {
    /** Null until the store opens; the system's scheme applies meanwhile. */
    store: UserStore | null;
    children: ReactNode;
}

export function PaletteProvider({ store, children }: PaletteProviderProps): ReactElement {
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const preference = useSyncExternalStore(
        store?.subscribe ?? subscribeToNothing,
        () => store?.getRecord(SETTINGS_RECORD).theme ?? 'system',
    );
    const palette = PALETTES[preference === 'system' ? systemScheme : preference];

    useEffect(() => {
        void setBackgroundColorAsync(palette.page);
    }, [palette]);

    return (
        <PaletteContext value={palette}>
            <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
            {children}
        </PaletteContext>
    );
}
