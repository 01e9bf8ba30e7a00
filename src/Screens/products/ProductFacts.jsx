import { formatQuantity } from "../../../rules/format.js";
import { Badge, Card, ValueRow } from "../../Components/index.js";
import { formatQuantityWithUnit, joinDetails } from "../../Config/labels.js";
import { useSession } from "../../Hooks/useSession.js";

const ProductFacts = ({ product }) => {
    const { formatMoney } = useSession();
    return (
        <>
            <Card
                title={product.name}
                accessory={
                    product.archived ? (
                        <Badge label="Archived" tone="muted" />
                    ) : (
                        product.low && <Badge label="Low" tone="warning" />
                    )
                }
            >
                <ValueRow label="Price" value={formatMoney(product.price)} />
                {product.cost && (
                    <ValueRow label="Cost" value={formatMoney(product.cost)} />
                )}
                {Number(product.taxRate) > 0 && (
                    <ValueRow
                        label="Tax included"
                        value={`${formatQuantity(product.taxRate)}%`}
                    />
                )}
                <ValueRow label="Unit" value={product.unit} />
                <ValueRow label="SKU" value={product.sku} />
                {product.barcode && (
                    <ValueRow label="Barcode" value={product.barcode} />
                )}
                {product.category && (
                    <ValueRow label="Category" value={product.category} />
                )}
            </Card>
            <Card title="Stock">
                {product.branches.map(level => (
                    <ValueRow
                        key={level.branchId}
                        label={level.branchName}
                        details={joinDetails(
                            `Minimum ${formatQuantity(level.minQuantity)}`,
                            Number(level.reserved) > 0 &&
                                `${formatQuantity(level.reserved)} reserved`,
                        )}
                        value={formatQuantityWithUnit(
                            level.quantity,
                            product.unit,
                        )}
                        tone={level.low ? "warning" : "default"}
                    />
                ))}
            </Card>
        </>
    );
};

export default ProductFacts;
