export type ColorScheme = 'light' | 'dark';

/** A meaning that has a text color and a pale background to go with it. */
export type Tone = 'neutral' | 'accent' | 'negative' | 'caution' | 'positive' | 'info' | 'streak';

export interface Palette {
    scheme: ColorScheme;
    page: string;
    surface: string;
    hairline: string;
    text: string;
    textOnFill: string;
    backdrop: string;
    shadow: string;
    foreground: Record<Tone, string>;
    tint: Record<Tone, string>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
    light: {
        scheme: 'light',
        page: '#f3f5f6',
        surface: '#ffffff',
        hairline: '#dde3e4',
        text: '#1b2628',
        textOnFill: '#ffffff',
        backdrop: 'rgba(16, 23, 24, 0.45)',
        shadow: '0 4px 16px rgba(16, 23, 24, 0.1)',
        foreground: {
            neutral: '#526265',
            accent: '#0b6e69',
            negative: '#b3261e',
            caution: '#8a5600',
            positive: '#1c6e3d',
            info: '#1d6294',
            streak: '#b04400',
        },
        tint: {
            neutral: '#f3f5f6',
            accent: '#e0f2f0',
            negative: '#fdecea',
            caution: '#fef3e0',
            positive: '#e6f5ec',
            info: '#e7f1f9',
            streak: '#ffeee2',
        },
    },
    dark: {
        scheme: 'dark',
        page: '#101718',
        surface: '#1b2527',
        hairline: '#2d3a3c',
        text: '#e8efef',
        textOnFill: '#06211f',
        backdrop: 'rgba(0, 0, 0, 0.6)',
        shadow: '0 4px 16px rgba(0, 0, 0, 0.4)',
        foreground: {
            neutral: '#a3b3b5',
            accent: '#5ccfc6',
            negative: '#ff9a90',
            caution: '#f2bb5c',
            positive: '#7ad69c',
            info: '#86c1f0',
            streak: '#ffa968',
        },
        tint: {
            neutral: '#101718',
            accent: '#163634',
            negative: '#3b201e',
            caution: '#372b14',
            positive: '#17321f',
            info: '#182c3d',
            streak: '#3a2415',
        },
    },
};

/** A 4-point grid. `lg` is the screen gutter. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const CORNER = { control: 8, panel: 12, sheet: 16, round: 999 } as const;
export const ICON_SIZE = { small: 16, regular: 20, large: 24 } as const;

export const MIN_TOUCH_SIZE = 44;
export const READING_WIDTH = 680;
export const DASHBOARD_WIDTH = 960;
export const TABLET_MIN_WIDTH = 768;
export const SIDEBAR_WIDTH = 260;
