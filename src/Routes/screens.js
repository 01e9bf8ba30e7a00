import { isVersionBelow } from "../../rules/versions.js";
import BranchesScreen from "../Screens/admin/BranchesScreen.jsx";
import DeletionRequestsScreen from "../Screens/admin/DeletionRequestsScreen.jsx";
import OrganizationScreen from "../Screens/admin/OrganizationScreen.jsx";
import UserFormScreen from "../Screens/admin/UserFormScreen.jsx";
import UsersScreen from "../Screens/admin/UsersScreen.jsx";
import ApprovalsScreen from "../Screens/approvals/ApprovalsScreen.jsx";
import BranchPickerScreen from "../Screens/auth/BranchPickerScreen.jsx";
import NewPasswordScreen from "../Screens/auth/NewPasswordScreen.jsx";
import ResetPasswordScreen from "../Screens/auth/ResetPasswordScreen.jsx";
import SignInScreen from "../Screens/auth/SignInScreen.jsx";
import CustomerDetailScreen from "../Screens/customers/CustomerDetailScreen.jsx";
import CustomerFormScreen from "../Screens/customers/CustomerFormScreen.jsx";
import CustomersScreen from "../Screens/customers/CustomersScreen.jsx";
import DebtPaymentScreen from "../Screens/customers/DebtPaymentScreen.jsx";
import FlagsScreen from "../Screens/flags/FlagsScreen.jsx";
import HomeScreen from "../Screens/home/HomeScreen.jsx";
import NotificationsScreen from "../Screens/home/NotificationsScreen.jsx";
import UpdateRequiredScreen from "../Screens/home/UpdateRequiredScreen.jsx";
import ImportScreen from "../Screens/imports/ImportScreen.jsx";
import DeliveriesScreen from "../Screens/orders/DeliveriesScreen.jsx";
import OrderDetailScreen from "../Screens/orders/OrderDetailScreen.jsx";
import OrderFormScreen from "../Screens/orders/OrderFormScreen.jsx";
import OrdersScreen from "../Screens/orders/OrdersScreen.jsx";
import ReceiveOrderScreen from "../Screens/orders/ReceiveOrderScreen.jsx";
import ProductDetailScreen from "../Screens/products/ProductDetailScreen.jsx";
import ProductFormScreen from "../Screens/products/ProductFormScreen.jsx";
import ProductsScreen from "../Screens/products/ProductsScreen.jsx";
import PromotionFormScreen from "../Screens/promotions/PromotionFormScreen.jsx";
import PromotionsScreen from "../Screens/promotions/PromotionsScreen.jsx";
import ReportsScreen from "../Screens/reports/ReportsScreen.jsx";
import ReturnScreen from "../Screens/sales/ReturnScreen.jsx";
import SaleDetailScreen from "../Screens/sales/SaleDetailScreen.jsx";
import SalesScreen from "../Screens/sales/SalesScreen.jsx";
import ChangePasswordScreen from "../Screens/settings/ChangePasswordScreen.jsx";
import SettingsScreen from "../Screens/settings/SettingsScreen.jsx";
import CloseShiftScreen from "../Screens/shifts/CloseShiftScreen.jsx";
import ClosingSummaryScreen from "../Screens/shifts/ClosingSummaryScreen.jsx";
import ShiftScreen from "../Screens/shifts/ShiftScreen.jsx";
import ShiftsScreen from "../Screens/shifts/ShiftsScreen.jsx";
import ShiftTransactionsScreen from "../Screens/shifts/ShiftTransactionsScreen.jsx";
import CountDetailScreen from "../Screens/stock/CountDetailScreen.jsx";
import CountReviewScreen from "../Screens/stock/CountReviewScreen.jsx";
import StockCountScreen from "../Screens/stock/StockCountScreen.jsx";
import StockMovementScreen from "../Screens/stock/StockMovementScreen.jsx";
import PaymentScreen from "../Screens/till/PaymentScreen.jsx";
import TillScreen from "../Screens/till/TillScreen.jsx";
import UnsentSalesScreen from "../Screens/till/UnsentSalesScreen.jsx";

const SCREENS_BY_PERMISSION = {
    "account.use": {
        Home: HomeScreen,
        BranchPicker: BranchPickerScreen,
        ChangePassword: ChangePasswordScreen,
        Notifications: NotificationsScreen,
        Settings: SettingsScreen,
        UnsentSales: UnsentSalesScreen,
    },
    "sales.create": {
        Till: TillScreen,
        Payment: PaymentScreen,
        Return: ReturnScreen,
    },
    "sales.view": { Sales: SalesScreen, SaleDetail: SaleDetailScreen },
    "shifts.run": {
        Shift: ShiftScreen,
        Shifts: ShiftsScreen,
        ShiftTransactions: ShiftTransactionsScreen,
        CloseShift: CloseShiftScreen,
        ClosingSummary: ClosingSummaryScreen,
    },
    "products.view": {
        Products: ProductsScreen,
        ProductDetail: ProductDetailScreen,
    },
    "products.manage": { ProductForm: ProductFormScreen },
    "data.import": { Import: ImportScreen },
    "stock.move": {
        StockMovement: StockMovementScreen,
        StockCount: StockCountScreen,
        CountReview: CountReviewScreen,
        CountDetail: CountDetailScreen,
    },
    "promotions.manage": {
        Promotions: PromotionsScreen,
        PromotionForm: PromotionFormScreen,
    },
    "customers.serve": {
        Customers: CustomersScreen,
        CustomerDetail: CustomerDetailScreen,
        CustomerForm: CustomerFormScreen,
        DebtPayment: DebtPaymentScreen,
    },
    "approvals.decide": { Approvals: ApprovalsScreen },
    "orders.view": { OrderDetail: OrderDetailScreen },
    "orders.receive": {
        Orders: OrdersScreen,
        ReceiveOrder: ReceiveOrderScreen,
    },
    "orders.manage": { OrderForm: OrderFormScreen },
    "deliveries.viewOwn": { Deliveries: DeliveriesScreen },
    "reports.view": { Reports: ReportsScreen },
    "flags.review": { Flags: FlagsScreen },
    "organization.manage": {
        Users: UsersScreen,
        UserForm: UserFormScreen,
        Branches: BranchesScreen,
        Organization: OrganizationScreen,
        DeletionRequests: DeletionRequestsScreen,
    },
};

/** Returns the screens, by name, that the session can reach. The first is the initial one. */
export const getAvailableScreens = (session, appVersion) => {
    if (!session.user) {
        return {
            SignIn: SignInScreen,
            ResetPassword: ResetPasswordScreen,
            NewPassword: NewPasswordScreen,
            UnsentSales: UnsentSalesScreen,
        };
    }
    if (isVersionBelow(appVersion, session.appConfig?.minVersion)) {
        return {
            UpdateRequired: UpdateRequiredScreen,
            UnsentSales: UnsentSalesScreen,
        };
    }
    if (!session.activeBranchId) {
        return {
            BranchPicker: BranchPickerScreen,
            UnsentSales: UnsentSalesScreen,
        };
    }
    const permittedGroups = Object.entries(SCREENS_BY_PERMISSION).filter(
        ([permission]) => session.hasPermission(permission),
    );
    return Object.assign({}, ...permittedGroups.map(([, screens]) => screens));
};
