import { parse } from "csv-parse/sync";

// The status of each route's sample request, which concerns branch B1. It is written out, not
// derived from the permission table, so that a mistake in that table fails a test.
// otherBranch is for staff of B2 whose role has the route; otherOrganization is for an administrator.
const STATUS_TABLE = `
    route,                                noToken, admin, manager, cashier, clerk, driver, otherBranch, otherOrganization
    GET /health,                          200,     200,   200,     200,     200,   200,    200,         200
    GET /config,                          200,     200,   200,     200,     200,   200,    200,         200
    GET /openapi.json,                    200,     200,   200,     200,     200,   200,    200,         200
    POST /auth/login,                     200,     200,   200,     200,     200,   200,    200,         200
    POST /auth/logout,                    401,     200,   200,     200,     200,   200,    200,         200
    GET /auth/profile,                    401,     200,   200,     200,     200,   200,    200,         200
    POST /auth/password,                  401,     200,   200,     200,     200,   200,    200,         200
    POST /auth/reset-code,                200,     200,   200,     200,     200,   200,    200,         200
    POST /auth/reset-password,            200,     200,   200,     200,     200,   200,    200,         200

    PATCH /organization,                  401,     200,   403,     403,     403,   403,    403,         200
    GET /branches,                        401,     200,   200,     200,     200,   200,    200,         200
    POST /branches,                       401,     201,   403,     403,     403,   403,    403,         201
    PATCH /branches/:id,                  401,     200,   403,     403,     403,   403,    403,         404
    GET /users,                           401,     200,   403,     403,     403,   403,    403,         200
    POST /users,                          401,     201,   403,     403,     403,   403,    403,         404
    PATCH /users/:id,                     401,     200,   403,     403,     403,   403,    403,         404
    POST /users/:id/sign-out,             401,     200,   403,     403,     403,   403,    403,         404
    GET /deletion-requests,               401,     200,   403,     403,     403,   403,    403,         200
    POST /deletion-requests,              401,     201,   201,     201,     201,   201,    201,         201
    POST /deletion-requests/:id/complete, 401,     200,   403,     403,     403,   403,    403,         404
    GET /dashboard,                       401,     200,   200,     200,     200,   200,    403,         404

    GET /products,                        401,     200,   200,     200,     200,   403,    200,         404
    GET /products/:id,                    401,     200,   200,     200,     200,   403,    200,         404
    POST /products,                       401,     201,   201,     403,     403,   403,    201,         201
    PATCH /products/:id,                  401,     200,   200,     403,     403,   403,    200,         404
    DELETE /products/:id,                 401,     200,   200,     403,     403,   403,    200,         404
    PUT /products/:id/stock/:branchId,    401,     200,   200,     403,     200,   403,    403,         404
    GET /catalogue/changes,               401,     200,   200,     200,     200,   403,    403,         404
    POST /imports/products,               401,     200,   200,     403,     403,   403,    403,         404
    POST /imports/customers,              401,     200,   200,     403,     403,   403,    403,         404
    GET /exports/products,                401,     200,   200,     403,     403,   403,    403,         404

    GET /movements,                       401,     200,   200,     200,     200,   403,    403,         404
    POST /movements,                      401,     201,   201,     403,     201,   403,    403,         404
    GET /counts/draft,                    401,     200,   200,     403,     200,   403,    403,         404
    PUT /counts/draft/lines,              401,     200,   200,     403,     200,   403,    403,         404
    DELETE /counts/draft/lines/:id,       401,     200,   200,     403,     200,   403,    403,         404
    POST /counts,                         401,     201,   201,     403,     201,   403,    403,         404
    GET /counts/:id,                      401,     200,   200,     403,     200,   403,    403,         404

    GET /promotions,                      401,     200,   200,     200,     403,   403,    200,         200
    POST /promotions,                     401,     201,   201,     403,     403,   403,    201,         404
    PATCH /promotions/:id,                401,     200,   200,     403,     403,   403,    200,         404

    GET /shifts,                          401,     200,   200,     200,     403,   403,    403,         404
    POST /shifts,                         401,     201,   201,     201,     403,   403,    403,         404
    GET /shifts/:id,                      401,     200,   200,     200,     403,   403,    403,         404
    GET /shifts/:id/transactions,         401,     200,   200,     200,     403,   403,    403,         404
    POST /shifts/:id/cash-movements,      401,     201,   201,     201,     403,   403,    403,         404
    POST /shifts/:id/close,               401,     200,   200,     200,     403,   403,    403,         404

    POST /sales,                          401,     201,   201,     201,     403,   403,    403,         404
    GET /sales,                           401,     200,   200,     200,     403,   403,    403,         404
    GET /sales/:id,                       401,     200,   200,     200,     403,   403,    403,         404
    POST /sales/:id/withdraw,             401,     200,   200,     200,     403,   403,    403,         404
    POST /sales/:id/void,                 401,     200,   200,     403,     403,   403,    403,         404
    POST /sales/:id/returns,              401,     201,   201,     403,     403,   403,    403,         404
    POST /refused-sales,                  401,     201,   201,     201,     403,   403,    403,         404
    POST /abandoned-sales,                401,     201,   201,     201,     403,   403,    403,         404
    GET /approvals,                       401,     200,   200,     403,     403,   403,    403,         404
    POST /approvals/:id/approve,          401,     200,   200,     403,     403,   403,    403,         404
    POST /approvals/:id/reject,           401,     200,   200,     403,     403,   403,    403,         404

    GET /customers,                       401,     200,   200,     200,     403,   403,    200,         200
    POST /customers,                      401,     201,   201,     201,     403,   403,    201,         201
    GET /customers/:id,                   401,     200,   200,     200,     403,   403,    200,         404
    PATCH /customers/:id,                 401,     200,   200,     403,     403,   403,    200,         404
    DELETE /customers/:id,                401,     200,   200,     403,     403,   403,    200,         404
    GET /customers/:id/ledger,            401,     200,   200,     200,     403,   403,    200,         404
    POST /customers/:id/payments,         401,     201,   201,     201,     403,   403,    403,         404

    GET /orders,                          401,     200,   200,     403,     200,   200,    403,         404
    POST /orders,                         401,     201,   201,     403,     403,   403,    403,         404
    POST /orders/suggestions,             401,     200,   200,     403,     403,   403,    403,         404
    GET /orders/:id,                      401,     200,   200,     403,     200,   200,    403,         404
    PUT /orders/:id,                      401,     200,   200,     403,     403,   403,    403,         404
    POST /orders/:id/send,                401,     200,   200,     403,     403,   403,    403,         404
    POST /orders/:id/assign,              401,     200,   200,     403,     403,   403,    403,         404
    POST /orders/:id/deliver,             401,     200,   200,     403,     403,   200,    403,         404
    POST /orders/:id/receive,             401,     200,   200,     403,     200,   403,    403,         404
    POST /orders/:id/cancel,              401,     200,   200,     403,     403,   403,    403,         404
    GET /drivers,                         401,     200,   200,     403,     403,   403,    200,         200

    GET /reports/overview,                401,     200,   200,     403,     403,   403,    403,         404
    GET /reports/sales-by-day,            401,     200,   200,     403,     403,   403,    403,         404
    GET /reports/top-products,            401,     200,   200,     403,     403,   403,    403,         404
    GET /reports/payment-methods,         401,     200,   200,     403,     403,   403,    403,         404
    GET /reports/shift-differences,       401,     200,   200,     403,     403,   403,    403,         404
    GET /reports/receivables-ageing,      401,     200,   200,     403,     403,   403,    403,         404
    GET /reports/stock-value,             401,     200,   200,     403,     403,   403,    403,         404

    GET /exports/overview,                401,     200,   200,     403,     403,   403,    403,         404
    GET /exports/sales-by-day,            401,     200,   200,     403,     403,   403,    403,         404
    GET /exports/top-products,            401,     200,   200,     403,     403,   403,    403,         404
    GET /exports/payment-methods,         401,     200,   200,     403,     403,   403,    403,         404
    GET /exports/shift-differences,       401,     200,   200,     403,     403,   403,    403,         404
    GET /exports/receivables-ageing,      401,     200,   200,     403,     403,   403,    403,         404
    GET /exports/stock-value,             401,     200,   200,     403,     403,   403,    403,         404

    GET /flags,                           401,     200,   200,     403,     403,   403,    403,         404
    POST /flags/:id/seen,                 401,     200,   200,     403,     403,   403,    403,         404
    GET /notifications,                   401,     200,   200,     200,     200,   200,    200,         200
    POST /notifications/read,             401,     200,   200,     200,     200,   200,    200,         200
`;

export const EXPECTED_STATUSES = Object.fromEntries(
    parse(STATUS_TABLE, {
        columns: true,
        cast: true,
        trim: true,
        skip_empty_lines: true,
    }).map(({ route, ...statuses }) => [route, statuses]),
);
