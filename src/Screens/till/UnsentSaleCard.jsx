import { formatCount } from "../../../rules/format.js";
import { getReceiptCode } from "../../../rules/receiptCode.js";
import {
    Badge,
    Card,
    ListRow,
    Notice,
    RequestButton,
    Row,
    ValueRow,
} from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { joinDetails } from "../../Config/labels.js";
import { useRuntime } from "../../Config/runtimeContext.js";
import { useSession } from "../../Hooks/useSession.js";
import { canSendEntry } from "../../Offline/saleQueue.js";

const STATE_BADGES = {
    waiting: { label: "Waiting to send", tone: "warning" },
    unanswered: { label: "Not made, to be withdrawn", tone: "muted" },
    refused: { label: "Set aside", tone: "danger" },
    reported: { label: "Set aside and reported to managers", tone: "danger" },
};

const DISMISS_CONFIRMATION = {
    title: "Remove from this phone?",
    message: "The managers keep the whole sale under Needs attention.",
    confirmLabel: "Remove",
    isDestructive: true,
};

const UnsentSaleCard = ({ entry }) => {
    const { saleQueue } = useRuntime();
    const session = useSession();
    if (!canSendEntry(entry, session)) {
        return (
            <ListRow
                icon="lock"
                iconTone="muted"
                title="A colleague's sale"
                details="It goes out when someone who sells at its branch signs in on this phone."
            />
        );
    }
    const { id, total, createdAt, userName, lines } = entry.receipt;
    return (
        <Card>
            <ValueRow
                label={`Sale ${getReceiptCode(id)}`}
                details={joinDetails(
                    formatRecentTime(createdAt),
                    userName,
                    formatCount(lines.length, "product"),
                )}
                value={session.formatMoney(total)}
            />
            <Row>
                <Badge {...STATE_BADGES[entry.state]} />
            </Row>
            <Notice message={entry.refusal} />
            {entry.state === "reported" && (
                <Row>
                    <RequestButton
                        label="Remove"
                        variant="dangerOutline"
                        request={() => saleQueue.dismissEntry(entry)}
                        confirmation={DISMISS_CONFIRMATION}
                        grow
                    />
                    <RequestButton
                        label="Try again"
                        variant="outline"
                        request={() => saleQueue.retryEntry(entry)}
                        grow
                    />
                </Row>
            )}
        </Card>
    );
};

export default UnsentSaleCard;
