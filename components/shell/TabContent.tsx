import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen as NativeScreen } from 'react-native-screens';
import { HOME_ROUTE_NAME } from '../../constants/routes';
import { PaletteContext, usePalette } from '../../contexts/PaletteContext';

/** Home is the most visited tab, and Search holds a query. */
const PERSISTENT_ROUTE_NAMES = [HOME_ROUTE_NAME, 'search'];

const ACTIVITY_STATE = { detached: 0, active: 2 } as const;

interface TabContentProps {
    routeName: string;
    isSelected: boolean;
    children: ReactNode;
}

/** Unmounts a tab in the background once another is selected, because every mounted screen slows navigation. */
export function TabContent({ routeName, isSelected, children }: TabContentProps): ReactNode {
    const [wasSelected, setWasSelected] = useState(isSelected);
    if (isSelected && !wasSelected) {
        setWasSelected(true);
    }
    const shouldMount = isSelected || (wasSelected && PERSISTENT_ROUTE_NAMES.includes(routeName));
    const deferredShouldMount = useDeferredValue(shouldMount);
    // A hidden tab follows a change of theme in the background too.
    const palette = usePalette();
    const deferredPalette = useDeferredValue(palette);
    return (
        (shouldMount || deferredShouldMount) && (
            <NativeScreen
                enabled
                activityState={isSelected ? ACTIVITY_STATE.active : ACTIVITY_STATE.detached}
                aria-hidden={!isSelected}
                style={StyleSheet.absoluteFill}
            >
                <PaletteContext value={isSelected ? palette : deferredPalette}>{children}</PaletteContext>
            </NativeScreen>
        )
    );
}
