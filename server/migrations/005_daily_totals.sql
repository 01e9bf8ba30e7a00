-- Events not yet added to the totals below. Tills only append here, so none waits on a shared row.
create table report_events (
    org_id uuid not null,
    seq bigint generated always as identity,
    kind text not null check (kind in ('sale', 'void', 'return')),
    ref_id uuid not null,
    primary key (org_id, seq)
);

create table daily_sales (
    branch_id uuid not null references branches,
    day date not null,
    sale_count integer not null,
    -- total, tax and cost are net of returns.
    total numeric(24, 2) not null,
    discounts numeric(24, 2) not null,
    returns numeric(24, 2) not null,
    tax numeric(24, 2) not null,
    cost numeric(28, 2) not null,
    primary key (branch_id, day)
);

create table daily_payments (
    branch_id uuid not null references branches,
    day date not null,
    method text not null,
    total numeric(24, 2) not null,
    primary key (branch_id, day, method)
);

-- Kept by day and month, for each branch and the whole organization, so a long range reads few rows.
create table product_totals (
    scope_id uuid not null,
    period text not null check (period in ('day', 'month')),
    start_day date not null,
    product_id uuid not null,
    qty numeric(24, 3) not null,
    total numeric(24, 2) not null,
    primary key (scope_id, period, start_day, product_id)
) with (fillfactor = 85);
