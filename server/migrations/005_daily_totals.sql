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

-- Kept by day, month and year, for each branch and the whole organization, so a long range reads few rows.
create table product_totals (
    scope_id uuid not null,
    product_id uuid not null,
    start_day date not null,
    period text not null,
    total numeric(24, 2) not null,
    qty numeric(24, 3) not null,
    primary key (scope_id, start_day, product_id, period)
) partition by list (period);
create table product_totals_by_day partition of product_totals for values in ('day');
create table product_totals_by_month partition of product_totals for values in ('month') with (fillfactor = 90);
create table product_totals_by_year partition of product_totals for values in ('year') with (fillfactor = 90);
