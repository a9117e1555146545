import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from './Screen';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

/** A StatusMessage that fills the screen. */
export function StatusScreen(props: StatusMessageProps): ReactElement {
    return (
        <Screen>
            <View style={styles.center}>
                <StatusMessage headingLevel={1} {...props} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    center: { flexGrow: 1, justifyContent: 'center' },
});
