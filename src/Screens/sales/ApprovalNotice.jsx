import {
    APPROVAL_OUTCOME_MESSAGES,
    describeAmountsToCollect,
} from "../../../rules/credit.js";
import { Notice } from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { useSession } from "../../Hooks/useSession.js";

const describeApproval = (sale, currency) => {
    if (sale.status === "pending_approval") {
        return {
            tone: "warning",
            title: "Waiting for approval",
            message: `The goods are held until ${formatRecentTime(sale.approval.expiresAt)}.`,
        };
    }
    if (sale.status === "rejected") {
        return {
            tone: "danger",
            title: "Not approved",
            message: APPROVAL_OUTCOME_MESSAGES[sale.approval.outcome],
        };
    }
    const isCollectable =
        sale.status === "completed" &&
        sale.shiftStatus === "open" &&
        sale.approval?.outcome === "approved";
    return isCollectable
        ? {
              tone: "success",
              title: "Approved",
              message: describeAmountsToCollect(sale, currency),
          }
        : {};
};

const ApprovalNotice = ({ sale, accessory }) => {
    const { organization } = useSession();
    return (
        <Notice
            {...describeApproval(sale, organization.currency)}
            accessory={accessory}
        />
    );
};

export default ApprovalNotice;
