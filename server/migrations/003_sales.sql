create table shifts (
    id uuid primary key,
    org_id uuid not null,
    branch_id uuid not null,
    user_id uuid not null references users,
    installation_id uuid,
    status text not null check (status in ('open', 'closed')),
    opening_float numeric(12, 2) not null check (opening_float >= 0),
    counted_cash numeric(12, 2) check (counted_cash >= 0),
    expected_cash numeric(16, 2),
    summary jsonb,
    opened_at timestamptz not null,
    closed_at timestamptz,
    closed_by uuid references users,
    closing_day date,
    foreign key (org_id, branch_id) references branches (org_id, id),
    unique (id, org_id, branch_id, user_id),
    check (
        num_nulls(counted_cash, expected_cash, summary, closed_at, closed_by, closing_day)
        = case status when 'open' then 6 else 0 end
    )
);
create unique index shifts_one_open on shifts (branch_id, user_id) where status = 'open';
create index on shifts (branch_id, opened_at, id);

create table cash_movements (
    id uuid primary key,
    shift_id uuid not null references shifts,
    user_id uuid not null references users,
    type text not null check (type in ('cash_in', 'cash_out')),
    amount numeric(12, 2) not null check (amount > 0),
    reason text not null,
    created_at timestamptz not null
);
create index on cash_movements (shift_id);

create table sales (
    id uuid primary key,
    org_id uuid not null,
    branch_id uuid not null,
    shift_id uuid not null,
    user_id uuid not null,
    customer_id uuid references customers,
    status text not null check (status in ('pending_approval', 'completed', 'rejected', 'voided')),
    subtotal numeric(12, 2) not null,
    discount_total numeric(12, 2) not null check (discount_total >= 0),
    total numeric(12, 2) not null check (total >= 0 and total = subtotal - discount_total),
    tax_total numeric(12, 2) not null,
    change numeric(12, 2) not null check (change >= 0),
    -- What will be paid if the sale completes. The payments table holds only money that moved.
    pending_payments jsonb check ((pending_payments is null) = (status in ('completed', 'voided'))),
    offline boolean not null,
    -- Completed after its shift closed, so it is outside the shift's summary.
    late boolean not null,
    business_day date not null,
    created_at timestamptz not null,
    void_reason text check ((void_reason is null) = (status <> 'voided')),
    foreign key (shift_id, org_id, branch_id, user_id) references shifts (id, org_id, branch_id, user_id)
);
create index on sales (branch_id, created_at, id);
create index on sales (shift_id);
create index on sales (branch_id, status, created_at, id) where status <> 'completed';
create index on sales (customer_id, created_at) where customer_id is not null;

create table sale_lines (
    id uuid primary key,
    sale_id uuid not null references sales,
    line_index integer not null,
    product_id uuid not null references products,
    promotion_id uuid references promotions,
    qty numeric(12, 3) not null check (qty > 0),
    unit_price numeric(12, 2) not null check (unit_price >= 0),
    unit_cost numeric(12, 2) not null,
    subtotal numeric(12, 2) not null,
    -- line_discount includes promotion_discount.
    promotion_discount numeric(12, 2) not null,
    line_discount numeric(12, 2) not null,
    cart_discount numeric(12, 2) not null,
    total numeric(12, 2) not null check (total >= 0 and total = subtotal - line_discount - cart_discount),
    tax_rate numeric(6, 3) not null,
    tax numeric(12, 2) not null
);
create index on sale_lines (sale_id);

-- Ids of sales that a till did not make. A delayed copy of such a request must not record one.
create table abandoned_sales (
    id uuid not null,
    branch_id uuid not null references branches,
    primary key (id, branch_id)
);

create table returns (
    id uuid primary key,
    sale_id uuid not null references sales,
    branch_id uuid not null references branches,
    shift_id uuid not null references shifts,
    user_id uuid not null references users,
    authorized_by uuid not null references users,
    reason text not null,
    total numeric(12, 2) not null check (total >= 0),
    business_day date not null,
    created_at timestamptz not null
);
create index on returns (sale_id);
create index on returns (shift_id);

create table return_lines (
    return_id uuid not null references returns,
    line_id uuid not null references sale_lines,
    product_id uuid not null references products,
    qty numeric(12, 3) not null check (qty > 0),
    restock boolean not null,
    total numeric(12, 2) not null check (total >= 0),
    tax numeric(12, 2) not null,
    -- 0 for goods written off: their cost stays spent.
    recovered_cost numeric(24, 2) not null,
    primary key (return_id, line_id, restock)
);
create index on return_lines (line_id);

create table payments (
    id uuid primary key,
    branch_id uuid not null references branches,
    shift_id uuid references shifts,
    sale_id uuid references sales,
    return_id uuid references returns check ((return_id is null) = (kind <> 'refund')),
    customer_id uuid references customers,
    user_id uuid not null references users,
    kind text not null,
    method text not null check (method in ('cash', 'card', 'transfer', 'account')),
    -- amount is tendered less change. Both are negative for money paid back.
    amount numeric(12, 2) not null,
    tendered numeric(12, 2) not null check (method = 'cash' or tendered = amount),
    late boolean not null,
    created_at timestamptz not null,
    check (
        kind = 'sale' and sale_id is not null and amount >= 0
        or kind = 'debt' and customer_id is not null and amount > 0
        or kind in ('void', 'refund') and sale_id is not null and amount <= 0
    )
);
create index on payments (sale_id);
create index on payments (shift_id);

create table ledger_entries (
    id uuid primary key,
    seq bigint generated always as identity,
    customer_id uuid not null references customers,
    branch_id uuid not null references branches,
    -- A charge raises the balance by amount and a payment lowers it; source says why.
    type text not null check (type in ('charge', 'payment')),
    source text not null check (source in ('sale', 'debt_payment', 'void', 'return', 'opening_balance')),
    amount numeric(12, 2) not null check (amount > 0),
    balance_after numeric(14, 2) not null,
    ref_id uuid,
    user_id uuid not null references users,
    business_day date not null,
    created_at timestamptz not null
);
create index on ledger_entries (customer_id, seq);
create index on ledger_entries (branch_id, business_day);
create index on ledger_entries (branch_id) where source in ('void', 'return');

create table approval_requests (
    id uuid primary key,
    org_id uuid not null,
    branch_id uuid not null,
    sale_id uuid not null unique references sales,
    customer_id uuid references customers,
    requested_by uuid not null references users,
    amount_over numeric(14, 2) not null check (amount_over >= 0),
    exceeds_discount_cap boolean not null,
    status text not null check (status in ('pending', 'approved', 'rejected')),
    outcome text check (outcome in ('approved', 'sold_offline', 'rejected', 'withdrawn', 'expired')),
    decided_by uuid references users,
    decided_at timestamptz,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    foreign key (org_id, branch_id) references branches (org_id, id),
    check ((status = 'pending') = (outcome is null))
);
create index on approval_requests (branch_id, created_at) where status = 'pending';

create function reject_modification() returns trigger language plpgsql as $$
begin
    raise exception '% is not allowed on append-only table %', tg_op, tg_table_name;
end
$$;
create trigger append_only before update or delete on stock_movements execute function reject_modification();
create trigger append_only before update or delete on cash_movements execute function reject_modification();
create trigger append_only before update or delete on sale_lines execute function reject_modification();
create trigger append_only before update or delete on payments execute function reject_modification();
create trigger append_only before update or delete on ledger_entries execute function reject_modification();
create trigger append_only before update or delete on returns execute function reject_modification();
create trigger append_only before update or delete on return_lines execute function reject_modification();
create trigger closed_is_immutable before update or delete on shifts
    for each row when (old.status = 'closed') execute function reject_modification();
