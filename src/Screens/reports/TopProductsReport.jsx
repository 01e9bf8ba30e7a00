import { formatQuantityWithUnit } from "../../Config/labels.js";
import RankedTotals from "./RankedTotals.jsx";

const TopProductsReport = ({ items }) => (
    <RankedTotals
        rows={items}
        describeRow={({ qty, unit }) =>
            `${formatQuantityWithUnit(qty, unit)} sold`
        }
    />
);

export default TopProductsReport;
