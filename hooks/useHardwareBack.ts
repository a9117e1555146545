import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Runs `onBack` for Android's Back while the screen is focused. Without it, Back leaves the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== 'android' || !onBack) {
                return;
            }
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                onBack();
                return true;
            });
            return () => subscription.remove();
        }, [onBack]),
    );
}
