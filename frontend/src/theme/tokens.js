export const spacing = Object.freeze({ xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 });

export const radius = Object.freeze({ control: 12, card: 16, header: 28, pill: 999 });

export const MIN_TOUCH_TARGET = 48;
