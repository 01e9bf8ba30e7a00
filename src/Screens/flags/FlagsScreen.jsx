import { useState } from "react";
import { listFlags } from "../../Api/flags.js";
import {
    ChipGroup,
    ListRow,
    PagedList,
    Screen,
} from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { joinDetails } from "../../Config/labels.js";
import { useServerList } from "../../Hooks/useServerData.js";
import { useSession } from "../../Hooks/useSession.js";
import { getFlagKind } from "./flagKinds.js";
import FlagSheet from "./FlagSheet.jsx";

const FILTER_OPTIONS = [
    { value: false, label: "Open" },
    { value: true, label: "Seen" },
];
const EMPTY = {
    icon: "check-circle",
    tone: "success",
    title: "Nothing here",
    message:
        "Cash differences, voids, returns and losses are listed as they happen.",
};

const FlagsScreen = () => {
    const { formatMoney, getBranchName } = useSession();
    const [seen, setSeen] = useState(false);
    const [openedFlag, setOpenedFlag] = useState(null);
    const query = useServerList({
        name: "flags",
        request: listFlags,
        params: { seen },
        topics: ["flags"],
    });
    const renderFlag = flag => (
        <ListRow
            title={getFlagKind(flag).title}
            details={joinDetails(
                flag.userName,
                getBranchName(flag.branchId),
                formatRecentTime(flag.createdAt),
            )}
            value={flag.amount && formatMoney(flag.amount)}
            valueTone={Number(flag.amount) < 0 ? "danger" : "default"}
            onPress={() => setOpenedFlag(flag)}
        />
    );
    return (
        <Screen
            title="Needs attention"
            hasList
            toolbar={
                <ChipGroup
                    label="Filter"
                    options={FILTER_OPTIONS}
                    value={seen}
                    onChange={setSeen}
                />
            }
        >
            <PagedList query={query} empty={EMPTY} renderRecord={renderFlag} />
            {openedFlag && (
                <FlagSheet
                    flag={openedFlag}
                    onClose={() => setOpenedFlag(null)}
                />
            )}
        </Screen>
    );
};

export default FlagsScreen;
