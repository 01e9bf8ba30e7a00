import {
    completeDeletionRequest,
    listDeletionRequests,
} from "../../Api/organization.js";
import {
    Badge,
    ListRow,
    PagedList,
    RequestButton,
    Screen,
} from "../../Components/index.js";
import { formatDay } from "../../Config/dates.js";
import { joinDetails } from "../../Config/labels.js";
import { useServerList } from "../../Hooks/useServerData.js";

const EMPTY = {
    icon: "user-x",
    title: "No requests",
    message: "Staff can ask in Settings for their data to be deleted.",
};

const renderRequest = request => (
    <ListRow
        key={request.id}
        title={request.userName}
        details={joinDetails(
            request.userEmail,
            `Asked ${formatDay(request.createdAt)}`,
        )}
    >
        {request.status === "open" ? (
            <RequestButton
                label="Erase"
                variant="dangerOutline"
                request={() => completeDeletionRequest(request.id)}
                confirmation={{
                    title: `Erase ${request.userName}?`,
                    message:
                        "Their name, email and sign-in are removed for good. The books keep their amounts.",
                    confirmLabel: "Erase",
                    isDestructive: true,
                }}
            />
        ) : (
            <Badge label="Done" tone="success" />
        )}
    </ListRow>
);

const DeletionRequestsScreen = () => {
    const query = useServerList({
        name: "deletionRequests",
        request: listDeletionRequests,
        topics: ["notifications"],
    });
    return (
        <Screen title="Deletion requests" hasList>
            <PagedList
                query={query}
                empty={EMPTY}
                renderRecord={renderRequest}
            />
        </Screen>
    );
};

export default DeletionRequestsScreen;
