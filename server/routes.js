import { approvalRoutes } from "./approvals/routes.js";
import { authRoutes } from "./auth/routes.js";
import { catalogueRoutes } from "./catalogue/routes.js";
import { customerRoutes } from "./customers/routes.js";
import { flagRoutes } from "./flags/routes.js";
import { homeRoutes } from "./home/routes.js";
import { systemRoutes } from "./http/systemRoutes.js";
import { importRoutes } from "./imports/routes.js";
import { liveRoutes } from "./live/routes.js";
import { notificationRoutes } from "./notifications/routes.js";
import { orderRoutes } from "./orders/routes.js";
import { organizationRoutes } from "./organization/routes.js";
import { promotionRoutes } from "./promotions/routes.js";
import { reportRoutes } from "./reports/routes.js";
import { saleRoutes } from "./sales/routes.js";
import { shiftRoutes } from "./shifts/routes.js";
import { stockRoutes } from "./stock/routes.js";
import { syncRoutes } from "./sync/routes.js";

export const routes = [
    ...systemRoutes,
    ...authRoutes,
    ...organizationRoutes,
    ...homeRoutes,
    ...catalogueRoutes,
    ...stockRoutes,
    ...promotionRoutes,
    ...syncRoutes,
    ...shiftRoutes,
    ...saleRoutes,
    ...approvalRoutes,
    ...customerRoutes,
    ...orderRoutes,
    ...reportRoutes,
    ...importRoutes,
    ...flagRoutes,
    ...notificationRoutes,
    ...liveRoutes,
];
