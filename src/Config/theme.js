export const palette = {
    brand: "#1976D2",
    brandText: "#1565C0",
    accent: "#2196F3",
    selected: "#E3F2FD",
    page: "#F5F5F5",
    surface: "#FFFFFF",
    control: "#EAEAEA",
    line: "#E0E0E0",
    fieldBorder: "#9E9E9E",
    ink: "#212121",
    mutedInk: "#616161",
    chartBar: "#90CAF9",
};

/** Each tone is a tint with darker text of the same hue, at a contrast of 4.5:1 or more. */
export const tones = {
    default: { text: palette.ink, tint: palette.control },
    muted: { text: palette.mutedInk, tint: palette.control },
    inverse: { text: palette.surface, tint: palette.brand },
    brand: { text: palette.brandText, tint: palette.selected },
    success: { text: "#256B29", tint: "#E8F5E9" },
    warning: { text: "#8F4700", tint: "#FFF3E0" },
    danger: { text: "#C62828", tint: "#FFEBEE" },
    violet: { text: "#6D28D9", tint: "#F3EEFE" },
    indigo: { text: "#4338CA", tint: "#EEF0FE" },
    teal: { text: "#0E6A80", tint: "#E6F7FB" },
    rust: { text: "#B23A0A", tint: "#FFF1E8" },
    olive: { text: "#3F6212", tint: "#F3F9E6" },
};

export const gradients = {
    signIn: ["#1565C0", "#1976D2", "#42A5F5"],
    green: ["#34D399", "#059669"],
    blue: ["#60A5FA", "#2563EB"],
    orange: ["#FB923C", "#EA580C"],
    violet: ["#A78BFA", "#7C3AED"],
};

export const fonts = {
    regular: "Poppins-Regular",
    medium: "Poppins-Medium",
    semiBold: "Poppins-SemiBold",
    bold: "Poppins-Bold",
};

export const textStyles = {
    display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 42 },
    headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
    title: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
    heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
    input: { fontFamily: fonts.regular, fontSize: 16 },
    strong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
    body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
    tag: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const corners = { field: 8, card: 12, sheet: 16, pill: 999 };

export const sizes = {
    touchTarget: 44,
    control: 48,
    cardGap: 12,
    readableWidth: 640,
    wideScreen: 768,
};

export const elevations = {
    card: { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.12)" },
    floating: { boxShadow: "0 4px 10px rgba(0, 0, 0, 0.25)" },
};

/** Centres a screen's content at a readable width on a tablet. */
export const readableColumn = {
    width: "100%",
    maxWidth: sizes.readableWidth,
    alignSelf: "center",
};
