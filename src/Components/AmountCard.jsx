import Badge from "./Badge.jsx";
import Card from "./Card.jsx";
import Text from "./Text.jsx";

const MAX_DISPLAY_LENGTH = 14;

/** A screen's headline figure. */
const AmountCard = ({ title, label, value, tone, badge, details }) => (
    <Card isCentered>
        {title && (
            <Text variant="heading" align="center">
                {title}
            </Text>
        )}
        <Text variant="caption" tone="muted" align="center">
            {label}
        </Text>
        <Text
            variant={value.length > MAX_DISPLAY_LENGTH ? "headline" : "display"}
            tone={tone}
            align="center"
        >
            {value}
        </Text>
        {badge && <Badge {...badge} />}
        {Boolean(details) && (
            <Text variant="caption" tone="muted" align="center">
                {details}
            </Text>
        )}
    </Card>
);

export default AmountCard;
