import ShiftTransactions from "./ShiftTransactions.jsx";

const ShiftTransactionsScreen = ({ route }) => (
    <ShiftTransactions shift={route.params.shift} />
);

export default ShiftTransactionsScreen;
