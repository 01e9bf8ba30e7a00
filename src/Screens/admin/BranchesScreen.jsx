import { useState } from "react";
import { ListRow, RecordList, Screen } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import BranchSheet from "./BranchSheet.jsx";

const BranchesScreen = () => {
    const { branches } = useSession();
    const [editedBranch, setEditedBranch] = useState(null);
    return (
        <Screen
            title="Branches"
            hasList
            addAction={{
                label: "New branch",
                onPress: () => setEditedBranch({ name: "" }),
            }}
        >
            <RecordList
                records={branches}
                renderRecord={branch => (
                    <ListRow
                        icon="map-pin"
                        title={branch.name}
                        badge={
                            !branch.active && {
                                label: "Inactive",
                                tone: "muted",
                            }
                        }
                        onPress={() => setEditedBranch(branch)}
                    />
                )}
            />
            {editedBranch && (
                <BranchSheet
                    branch={editedBranch}
                    onClose={() => setEditedBranch(null)}
                />
            )}
        </Screen>
    );
};

export default BranchesScreen;
