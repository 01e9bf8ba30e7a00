import { useState } from "react";
import { formatCount } from "../../../rules/format.js";
import {
    Button,
    ListRow,
    ProductList,
    ProductSearchBar,
    QueryContent,
    RecordList,
    Screen,
    StateMessage,
} from "../../Components/index.js";
import { formatQuantityWithUnit } from "../../Config/labels.js";
import { useProductSearch } from "../../Hooks/useProductSearch.js";
import CountLineSheet from "./CountLineSheet.jsx";
import { useDraftCount } from "./useDraftCount.js";

const StockCountScreen = ({ navigation }) => {
    const search = useProductSearch();
    const query = useDraftCount();
    const [product, setProduct] = useState(null);
    const lines = query.data?.lines ?? [];
    const closeSheet = () => {
        setProduct(null);
        search.field.clearText();
    };

    const renderLines = () => (
        <RecordList
            records={lines}
            emptyState={
                <StateMessage
                    icon="clipboard"
                    title="Nothing counted yet"
                    message="Scan or search for a product, and type what is on the shelf. The shop can keep selling."
                />
            }
            renderRecord={line => (
                <ListRow
                    title={line.name}
                    details={line.sku}
                    value={formatQuantityWithUnit(line.countedQty, line.unit)}
                    valueDetails="counted"
                    onPress={() =>
                        setProduct({ id: line.productId, name: line.name })
                    }
                />
            )}
        />
    );
    return (
        <Screen
            title="Stock count"
            hasList
            toolbar={
                <ProductSearchBar
                    field={search.field}
                    focusKey="count"
                    isPaused={Boolean(product)}
                    onProduct={setProduct}
                />
            }
            footer={
                lines.length > 0 && (
                    <Button
                        label={`Review ${formatCount(lines.length, "product")}`}
                        onPress={() => navigation.navigate("CountReview")}
                    />
                )
            }
        >
            {search.text ? (
                <ProductList text={search.text} onSelect={setProduct} />
            ) : (
                <QueryContent query={query}>{renderLines}</QueryContent>
            )}
            {product && (
                <CountLineSheet
                    product={product}
                    line={lines.find(line => line.productId === product.id)}
                    onClose={closeSheet}
                />
            )}
        </Screen>
    );
};

export default StockCountScreen;
