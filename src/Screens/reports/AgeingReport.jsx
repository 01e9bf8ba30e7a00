import { useNavigation } from "@react-navigation/native";
import { AGEING_BUCKETS } from "../../../rules/credit.js";
import { Divider, MenuRow, ValueRow } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";

const BUCKET_KEYS = Object.keys(AGEING_BUCKETS);

const describeOldestDebt = buckets =>
    `Oldest: ${AGEING_BUCKETS[BUCKET_KEYS.findLast(key => Number(buckets[key]) > 0)].toLowerCase()}`;

const AgeingReport = ({ items, summary }) => {
    const navigation = useNavigation();
    const { formatMoney } = useSession();
    return (
        <>
            {BUCKET_KEYS.map(key => (
                <ValueRow
                    key={key}
                    label={AGEING_BUCKETS[key]}
                    value={formatMoney(summary.buckets[key])}
                />
            ))}
            <ValueRow
                label="Total"
                value={formatMoney(summary.total)}
                isTotal
            />
            <Divider />
            {items.map(({ customerId, name, balance, buckets }) => (
                <MenuRow
                    key={customerId}
                    label={name}
                    details={describeOldestDebt(buckets)}
                    value={formatMoney(balance)}
                    tone="default"
                    onPress={() =>
                        navigation.navigate("CustomerDetail", { customerId })
                    }
                />
            ))}
        </>
    );
};

export default AgeingReport;
