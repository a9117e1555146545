import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Divider } from './Divider';
import { Panel } from './Panel';
import { Text } from './Text';

interface RowGroupProps {
    heading?: string;
    footnote?: string;
    /** Rows. A line is drawn between direct children. */
    children: ReactNode;
}

/** A panel of rows, with an optional heading above it and a footnote below. */
export function RowGroup({ heading, footnote, children }: RowGroupProps): ReactElement {
    return (
        <View style={styles.group}>
            {heading !== undefined && (
                <Text variant="tag" tone="neutral" headingLevel={2} style={styles.heading}>
                    {heading}
                </Text>
            )}
            <Panel flush>
                {Children.toArray(children)
                    .filter(isValidElement)
                    .map((row, index) => (
                        <Fragment key={row.key}>
                            {index > 0 && <Divider />}
                            {row}
                        </Fragment>
                    ))}
            </Panel>
            {footnote !== undefined && (
                <Text variant="caption" tone="neutral" style={styles.footnote}>
                    {footnote}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: SPACE.sm },
    heading: { marginTop: SPACE.xs, paddingHorizontal: SPACE.xs },
    footnote: { paddingHorizontal: SPACE.xs },
});
