import { ROLE_LABELS } from "../../../rules/permissions.js";
import { listUsers } from "../../Api/organization.js";
import { Badge, ListRow, PagedList, Screen } from "../../Components/index.js";
import { useServerList } from "../../Hooks/useServerData.js";
import { useSession } from "../../Hooks/useSession.js";

const UsersScreen = ({ navigation }) => {
    const { getBranchName } = useSession();
    const query = useServerList({
        name: "users",
        request: listUsers,
        topics: ["organization"],
    });
    const openForm = user => navigation.navigate("UserForm", { user });
    const renderUser = user => (
        <ListRow
            title={user.name}
            details={`${user.email}\n${user.role === "admin" ? "All branches" : user.branchIds.map(getBranchName).join(", ")}`}
            onPress={() => openForm(user)}
        >
            {user.disabled ? (
                <Badge label="Disabled" tone="danger" />
            ) : (
                <Badge label={ROLE_LABELS[user.role]} />
            )}
        </ListRow>
    );
    return (
        <Screen
            title="Users & roles"
            hasList
            addAction={{ label: "New user", onPress: openForm }}
        >
            <PagedList query={query} renderRecord={renderUser} />
        </Screen>
    );
};

export default UsersScreen;
