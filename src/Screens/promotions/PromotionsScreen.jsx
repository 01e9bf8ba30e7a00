import { formatCount } from "../../../rules/format.js";
import { isPromotionRunning } from "../../../rules/promotions.js";
import { listPromotions } from "../../Api/promotions.js";
import { ListRow, PagedList, Screen } from "../../Components/index.js";
import { formatDay, toDay } from "../../Config/dates.js";
import { describeDiscount } from "../../Config/labels.js";
import { useDashboard } from "../../Hooks/useDashboard.js";
import { useServerList } from "../../Hooks/useServerData.js";
import { useSession } from "../../Hooks/useSession.js";
import { getServerTime } from "../../stores/connectionStore.js";

const describeStatus = (promotion, time) => {
    if (!promotion.active) {
        return { label: "Off", tone: "muted" };
    }
    if (isPromotionRunning(promotion, time)) {
        return { label: "Running", tone: "success" };
    }
    return time < new Date(promotion.startsAt)
        ? { label: "Scheduled" }
        : { label: "Ended", tone: "muted" };
};

const PromotionsScreen = ({ navigation }) => {
    const { formatMoney } = useSession();
    const query = useServerList({
        name: "promotions",
        request: listPromotions,
        topics: ["catalogue"],
    });
    const today = useDashboard().data?.today ?? toDay(getServerTime());
    const openForm = promotion =>
        navigation.navigate("PromotionForm", { promotion, today });
    const renderPromotion = promotion => (
        <ListRow
            title={promotion.name}
            details={`${formatDay(promotion.firstDay)} to ${formatDay(promotion.lastDay)}`}
            badge={describeStatus(promotion, getServerTime())}
            value={
                promotion.kind === "buy_x_get_y"
                    ? `Buy ${promotion.buyQty} get ${promotion.getQty}`
                    : describeDiscount(promotion, formatMoney)
            }
            valueDetails={
                promotion.productIds?.length
                    ? formatCount(promotion.productIds.length, "product")
                    : "Every product"
            }
            onPress={() => openForm(promotion)}
        />
    );
    const empty = {
        icon: "tag",
        title: "No promotions yet",
        message: "The till applies the best one to each line by itself.",
        action: { label: "Add the first promotion", onPress: openForm },
    };
    return (
        <Screen
            title="Promotions"
            hasList
            addAction={{ label: "New promotion", onPress: openForm }}
        >
            <PagedList
                query={query}
                empty={empty}
                renderRecord={renderPromotion}
            />
        </Screen>
    );
};

export default PromotionsScreen;
