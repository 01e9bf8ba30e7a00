import { create } from "zustand";

const SIGNED_OUT = {
    token: null,
    user: null,
    activeBranchId: null,
    openShifts: {},
};

export const useSessionStore = create(() => ({
    ...SIGNED_OUT,
    serverUrl: null,
    installationId: null,
    clockOffsetMs: 0,
    organization: null,
    branches: [],
    appConfig: null,
    dismissedVersion: null,
}));

export const getSession = useSessionStore.getState;

export const updateSession = useSessionStore.setState;

export const listWorkBranches = ({ user, branches }) =>
    branches.filter(
        branch => branch.active && user.branchIds.includes(branch.id),
    );

/** Identifies whose catalogue and carts are in use; null until a branch is chosen. */
export const getScopeKey = ({ serverUrl, user, activeBranchId }) =>
    activeBranchId ? `${serverUrl} ${user.id} ${activeBranchId}` : null;

/** Stores the profile. The active branch stays if it is still allowed; an only branch is chosen unasked. */
export const applyProfile = ({
    user,
    organization,
    branches,
    token = getSession().token,
}) => {
    const branchIds = listWorkBranches({ user, branches }).map(({ id }) => id);
    const onlyBranchId = branchIds.length === 1 ? branchIds[0] : null;
    const activeBranchId =
        branchIds.find(id => id === getSession().activeBranchId) ??
        onlyBranchId;
    updateSession({ token, user, organization, branches, activeBranchId });
};

export const endSession = () => updateSession(SIGNED_OUT);

/** Remembers the user's open shift at a branch, or null, so that the till can start offline. */
export const setOpenShift = (branchId, shift) =>
    updateSession(({ openShifts }) => ({
        openShifts: {
            ...openShifts,
            [branchId]: shift && {
                id: shift.id,
                branchId,
                userName: shift.userName,
                openingFloat: shift.openingFloat,
                openedAt: shift.openedAt,
            },
        },
    }));
