import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useHasPainted } from './useHasPainted';

/** Runs `onBack` for Android's Back while the screen is focused. Without it, Back leaves the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
    const navigation = useNavigation();
    // The newest listener runs first, and at launch the router adds its own last, so the effect repeats after a paint.
    const hasPainted = useHasPainted();
    useEffect(() => {
        if (Platform.OS !== 'android' || !onBack) {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            const isFocused = navigation.isFocused();
            if (isFocused) {
                onBack();
            }
            return isFocused;
        });
        return () => subscription.remove();
    }, [hasPainted, navigation, onBack]);
}
