import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Line, Rect, Text as SvgText } from "react-native-svg";
import { formatCount } from "../../../rules/format.js";
import { ValueRow } from "../../Components/index.js";
import { joinDetails } from "../../Config/labels.js";
import { fonts, palette } from "../../Config/theme.js";
import { useSession } from "../../Hooks/useSession.js";
import { buildBars, formatAxisValue, roundAxisLimit } from "./chartData.js";

const HEIGHT = 180;
const MARGINS = { top: 10, bottom: 24, left: 44 };
const BAR_WIDTH_FRACTION = 0.64;
const MAX_BAR_WIDTH = 48;
const AXIS_TEXT = {
    fontFamily: fonts.regular,
    fontSize: 12,
    fill: palette.mutedInk,
};

const SalesChart = ({ items, filter }) => {
    const { formatMoney } = useSession();
    const [width, setWidth] = useState(0);
    const [touchedIndex, setTouchedIndex] = useState(null);
    const bars = useMemo(() => buildBars(items, filter), [items, filter]);

    const values = bars.map(({ total }) => Number(total));
    const maxValue = roundAxisLimit(Math.max(...values));
    // A day of returns can be negative.
    const minValue = Math.min(...values, 0);
    const slotWidth = Math.max(width - MARGINS.left, 0) / bars.length;
    const barWidth = Math.min(slotWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
    const labelInterval =
        bars[0].axisLabel.length <= 3 ? 1 : Math.ceil(bars.length / 4);
    const getX = index => MARGINS.left + (index + 0.5) * slotWidth;
    const getY = value =>
        MARGINS.top +
        ((maxValue - value) / (maxValue - minValue)) *
            (HEIGHT - MARGINS.top - MARGINS.bottom);

    const selectedBar =
        bars[touchedIndex] ?? bars[values.indexOf(Math.max(...values))];
    const selectBar = ({ nativeEvent }) =>
        setTouchedIndex(
            Math.floor((nativeEvent.locationX - MARGINS.left) / slotWidth),
        );

    return (
        <>
            <ValueRow
                label={joinDetails(
                    selectedBar.label,
                    formatCount(selectedBar.count, "sale"),
                )}
                value={formatMoney(selectedBar.total)}
            />
            <View
                accessible
                role="img"
                aria-label={bars
                    .map(
                        ({ label, total }) => `${label}: ${formatMoney(total)}`,
                    )
                    .join(", ")}
                style={styles.chart}
                onLayout={({ nativeEvent }) =>
                    setWidth(nativeEvent.layout.width)
                }
                onStartShouldSetResponder={() => true}
                onResponderGrant={selectBar}
                onResponderMove={selectBar}
            >
                <Svg width={width} height={HEIGHT} aria-hidden>
                    {[0, maxValue / 2, maxValue].map(value => (
                        <G key={value}>
                            <Line
                                x1={MARGINS.left}
                                x2={width}
                                y1={getY(value)}
                                y2={getY(value)}
                                stroke={palette.line}
                            />
                            <SvgText x={0} y={getY(value) + 4} {...AXIS_TEXT}>
                                {formatAxisValue(value)}
                            </SvgText>
                        </G>
                    ))}
                    {bars.map((bar, index) => (
                        <G key={bar.label}>
                            <Rect
                                x={getX(index) - barWidth / 2}
                                y={getY(Math.max(values[index], 0))}
                                width={barWidth}
                                height={Math.abs(getY(values[index]) - getY(0))}
                                rx={Math.min(barWidth / 3, 5)}
                                fill={
                                    bar === selectedBar
                                        ? palette.brand
                                        : palette.chartBar
                                }
                            />
                            {index % labelInterval === 0 &&
                                bars.length - index > labelInterval / 2 && (
                                    <SvgText
                                        x={getX(index)}
                                        y={HEIGHT - 4}
                                        textAnchor="middle"
                                        {...AXIS_TEXT}
                                    >
                                        {bar.axisLabel}
                                    </SvgText>
                                )}
                        </G>
                    ))}
                </Svg>
            </View>
        </>
    );
};

// box-only keeps locationX relative to the chart rather than to a bar.
const styles = StyleSheet.create({
    chart: { height: HEIGHT, pointerEvents: "box-only" },
});

export default SalesChart;
