import { listApprovals } from "../../Api/approvals.js";
import { PagedList, Screen } from "../../Components/index.js";
import { useServerList } from "../../Hooks/useServerData.js";
import ApprovalCard from "./ApprovalCard.jsx";

const EMPTY = {
    icon: "check-square",
    tone: "success",
    title: "Nothing to approve",
    message: "Sales over a credit limit or the discount cap will wait here.",
};

const ApprovalsScreen = () => {
    const query = useServerList({
        name: "approvals",
        request: listApprovals,
        topics: ["sales", "customers"],
    });
    return (
        <Screen title="Approvals" hasList>
            <PagedList
                query={query}
                empty={EMPTY}
                renderRecord={request => (
                    <ApprovalCard key={request.id} request={request} />
                )}
            />
        </Screen>
    );
};

export default ApprovalsScreen;
