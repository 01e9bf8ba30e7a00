import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Badge, Card, MenuRow, ProgressBar } from "../../Components/index.js";

const STEPS = [
    {
        field: "hasProducts",
        label: "Add or import your products",
        screen: "Products",
    },
    {
        field: "hasStaff",
        label: "Create accounts for your staff",
        screen: "Users",
    },
    {
        field: "hasSales",
        label: "Open a shift and make a sale",
        screen: "Till",
    },
    {
        field: "hasClosedShift",
        label: "Count the drawer and close",
        screen: "Shift",
    },
];

const FirstSteps = ({ setup }) => {
    const navigation = useNavigation();
    const doneCount = STEPS.filter(({ field }) => setup[field]).length;
    return (
        <Card
            title="First steps"
            accessory={<Badge label={`${doneCount} of ${STEPS.length} done`} />}
        >
            <ProgressBar fraction={doneCount / STEPS.length} />
            <View>
                {STEPS.map(({ field, label, screen }) => (
                    <MenuRow
                        key={field}
                        icon={setup[field] ? "check-circle" : "circle"}
                        tone={setup[field] ? "success" : "muted"}
                        label={label}
                        onPress={() => navigation.navigate(screen)}
                    />
                ))}
            </View>
        </Card>
    );
};

export default FirstSteps;
