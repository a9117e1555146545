import { startTransition, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useResourceStatus } from '../../hooks/useResourceStatus';
import { Banner } from '../ui/Banner';
import { chartKitResource } from './chartKitResource';

export interface ChartSize {
    width: number;
    height: number;
}

interface ChartFrameProps {
    /** The frame grows past this when its panel is stretched. */
    minHeight: number;
    renderChart(size: ChartSize): ReactNode;
}

/** Reserves a chart's space at once and draws the chart after the first paint, so that nothing jumps. */
export function ChartFrame({ minHeight, renderChart }: ChartFrameProps): ReactElement {
    const { value: chartKit, hasFailed, retryLoad } = useResourceStatus(chartKitResource);
    const [size, setSize] = useState<ChartSize | null>(null);

    function measureFrame(event: LayoutChangeEvent): void {
        const { width, height } = event.nativeEvent.layout;
        // A hidden screen measures 0. Keeping its chart saves drawing it again on return.
        if (width > 0) {
            startTransition(() => setSize({ width, height }));
        }
    }

    return (
        <View testID="chart-frame" onLayout={measureFrame} style={[styles.frame, { minHeight }]}>
            {hasFailed && (
                <Banner
                    tone="negative"
                    message="The chart could not be loaded."
                    action={{ label: 'Try again', onPress: retryLoad }}
                />
            )}
            {chartKit && size && <View style={StyleSheet.absoluteFill}>{renderChart(size)}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    // The negative margins offset chart-kit's own padding.
    frame: { flexGrow: 1, marginHorizontal: -SPACE.sm, marginVertical: -SPACE.sm },
});
