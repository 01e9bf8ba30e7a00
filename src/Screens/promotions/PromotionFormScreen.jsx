import moment from "moment";
import { promotionSchema } from "../../../rules/schemas/promotions.js";
import { createPromotion, setPromotionStatus } from "../../Api/promotions.js";
import {
    Card,
    FormChoice,
    FormDay,
    FormScreen,
    FormText,
    Notice,
    RequestButton,
    Row,
} from "../../Components/index.js";
import { toDay } from "../../Config/dates.js";
import { toInputText, toOptions } from "../../Config/labels.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import PromotionProducts from "./PromotionProducts.jsx";

const KIND_OPTIONS = toOptions({
    percent: "Percent",
    fixed: "Amount",
    buy_x_get_y: "Buy and get free",
});
const DEFAULT_DURATION_DAYS = 7;

const getDefaultValues = ({ promotion = {}, today }) => ({
    replacesId: promotion.id ?? null,
    name: promotion.name ?? "",
    kind: promotion.kind ?? "percent",
    value: toInputText(promotion.value),
    buyQty: promotion.buyQty ?? 2,
    getQty: promotion.getQty ?? 1,
    productIds: promotion.productIds ?? [],
    firstDay: promotion.firstDay ?? today,
    lastDay:
        promotion.lastDay ??
        toDay(moment(today).add(DEFAULT_DURATION_DAYS, "days")),
    active: promotion.active ?? true,
});

const PromotionFormScreen = ({ navigation, route }) => {
    const { promotion } = route.params;
    const form = useSubmitForm({
        schema: promotionSchema,
        defaultValues: getDefaultValues(route.params),
        request: createPromotion,
        successMessage: "Promotion saved",
        onSuccess: () => navigation.goBack(),
    });
    const kind = form.watch("kind");
    return (
        <FormScreen
            form={form}
            title={promotion ? "Edit promotion" : "New promotion"}
            submitLabel="Save promotion"
        >
            {promotion && (
                <Notice
                    tone="brand"
                    message="Saving switches this promotion off and starts a new one, so past sales keep their terms."
                />
            )}
            <Card>
                <FormText
                    form={form}
                    name="name"
                    label="Name"
                    hint="Shown on the line at the till."
                />
                <FormChoice
                    form={form}
                    name="kind"
                    label="Kind"
                    options={KIND_OPTIONS}
                />
                {kind === "buy_x_get_y" ? (
                    <Row alignTop>
                        <FormText
                            form={form}
                            name="buyQty"
                            label="Buy"
                            kind="integer"
                            grow
                        />
                        <FormText
                            form={form}
                            name="getQty"
                            label="Get free"
                            kind="integer"
                            grow
                        />
                    </Row>
                ) : (
                    <FormText
                        form={form}
                        name="value"
                        label={
                            kind === "percent"
                                ? "Percent off"
                                : "Amount off each unit"
                        }
                        kind="decimal"
                    />
                )}
                <Row alignTop>
                    <FormDay form={form} name="firstDay" label="First day" />
                    <FormDay form={form} name="lastDay" label="Last day" />
                </Row>
            </Card>
            <PromotionProducts form={form} />
            {promotion && (
                <RequestButton
                    label={promotion.active ? "Switch off" : "Switch on"}
                    variant="outline"
                    request={() =>
                        setPromotionStatus({
                            id: promotion.id,
                            active: !promotion.active,
                        })
                    }
                    onSuccess={() => navigation.goBack()}
                />
            )}
        </FormScreen>
    );
};

export default PromotionFormScreen;
