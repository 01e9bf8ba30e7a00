import { countSchema } from "../../../rules/schemas/stock.js";
import { postCount } from "../../Api/stock.js";
import { FormScreen, QueryContent } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import CountDifferences from "./CountDifferences.jsx";
import { useDraftCount } from "./useDraftCount.js";

const CountReviewScreen = ({ navigation }) => {
    const query = useDraftCount();
    const form = useSubmitForm({
        schema: countSchema,
        defaultValues: { branchId: useSession().activeBranchId },
        request: postCount,
        successMessage: "Count posted",
        onSuccess: () => navigation.popToTop(),
    });
    return (
        <FormScreen
            form={form}
            title="Review count"
            submitLabel="Post adjustments"
            hasList
        >
            <QueryContent query={query}>
                {count => (
                    <CountDifferences
                        count={count}
                        details="Against the stock when each product was counted"
                    />
                )}
            </QueryContent>
        </FormScreen>
    );
};

export default CountReviewScreen;
