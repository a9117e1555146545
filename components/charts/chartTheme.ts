import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { FONT_FAMILY } from '../../constants/fonts';
import { CORNER, type Palette } from '../../constants/theme';
import { memoizeByIdentity } from '../../lib/util/memoize';

/** The `theme` of every chart. Charts sit on a Panel. */
export const getChartTheme = memoizeByIdentity(
    ({ surface, hairline, text, foreground }: Palette): CartesianChartTheme => ({
        background: surface,
        plotBackground: 'transparent',
        grid: hairline,
        axis: hairline,
        text,
        mutedText: foreground.neutral,
        series: [foreground.accent, foreground.neutral],
        typography: { fontFamily: FONT_FAMILY.regular, axisLabelSize: 11, legendLabelSize: 12 },
        tooltip: {
            background: surface,
            border: hairline,
            text,
            mutedText: foreground.neutral,
            borderRadius: CORNER.control,
        },
    }),
);
