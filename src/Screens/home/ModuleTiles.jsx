import { useNavigation, useNavigationState } from "@react-navigation/native";
import { useWindowDimensions } from "react-native";
import { Card, Grid } from "../../Components/index.js";
import ModuleTile from "./ModuleTile.jsx";

const TILES = [
    { screen: "Till", label: "Sell", icon: "shopping-cart", tone: "brand" },
    { screen: "Shift", label: "Shift", icon: "briefcase", tone: "success" },
    { screen: "Products", label: "Products", icon: "package", tone: "violet" },
    { screen: "Customers", label: "Customers", icon: "users", tone: "indigo" },
    {
        screen: "Orders",
        label: "Orders",
        icon: "truck",
        tone: "rust",
        countField: "incomingOrderCount",
    },
    { screen: "Deliveries", label: "Deliveries", icon: "truck", tone: "rust" },
    { screen: "Reports", label: "Reports", icon: "bar-chart-2", tone: "teal" },
    { screen: "Sales", label: "Sales", icon: "file-text", tone: "olive" },
    { screen: "Promotions", label: "Promotions", icon: "tag", tone: "danger" },
    {
        screen: "Approvals",
        label: "Approvals",
        icon: "check-square",
        tone: "warning",
        countField: "pendingApprovalCount",
    },
    {
        screen: "StockMovement",
        label: "Stock movement",
        icon: "repeat",
        tone: "teal",
    },
    {
        screen: "StockCount",
        label: "Stock count",
        icon: "clipboard",
        tone: "success",
    },
    {
        screen: "Flags",
        label: "Needs attention",
        icon: "flag",
        tone: "danger",
        countField: "openFlagCount",
    },
    {
        screen: "Users",
        label: "Users & roles",
        icon: "user-check",
        tone: "brand",
    },
    { screen: "Branches", label: "Branches", icon: "map-pin", tone: "violet" },
];

const LARGE_FONT_SCALE = 1.15;

const ModuleTiles = ({ dashboard }) => {
    const navigation = useNavigation();
    const { fontScale } = useWindowDimensions();
    // The navigator holds only the screens that the role may open.
    const routeNames = useNavigationState(state => state.routeNames);
    return (
        <Card title="Quick actions">
            <Grid columnCount={fontScale > LARGE_FONT_SCALE ? 2 : 3}>
                {TILES.filter(({ screen }) => routeNames.includes(screen)).map(
                    ({ screen, countField, ...tile }) => (
                        <ModuleTile
                            key={screen}
                            {...tile}
                            count={dashboard[countField]}
                            onPress={() => navigation.navigate(screen)}
                        />
                    ),
                )}
            </Grid>
        </Card>
    );
};

export default ModuleTiles;
