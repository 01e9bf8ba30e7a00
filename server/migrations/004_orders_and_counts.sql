create table orders (
    id uuid primary key,
    org_id uuid not null,
    number integer not null,
    kind text not null,
    from_branch_id uuid,
    supplier_name text,
    to_branch_id uuid not null,
    driver_id uuid references users,
    status text not null check (status in ('draft', 'sent', 'in_transit', 'delivered', 'received', 'cancelled')),
    shortfall text check (shortfall in ('lost', 'returned')),
    created_at timestamptz not null,
    unique (org_id, number),
    foreign key (org_id, from_branch_id) references branches (org_id, id),
    foreign key (org_id, to_branch_id) references branches (org_id, id),
    check (
        kind = 'replenishment' and from_branch_id is null
        or kind = 'transfer' and from_branch_id is not null and from_branch_id <> to_branch_id
    )
);
create index on orders (org_id, status);
create index on orders (driver_id, number);

create table order_lines (
    order_id uuid not null references orders,
    product_id uuid not null references products,
    line_index integer not null,
    qty_ordered numeric(12, 3) not null check (qty_ordered > 0),
    qty_received numeric(12, 3) check (qty_received >= 0),
    unit_cost numeric(12, 2) check (unit_cost >= 0),
    note text,
    primary key (order_id, product_id)
);
create index on order_lines (product_id);

create table order_events (
    order_id uuid not null references orders,
    seq bigint generated always as identity,
    status text not null,
    user_id uuid not null references users,
    driver_id uuid references users,
    created_at timestamptz not null,
    primary key (order_id, seq)
);

create table counts (
    id uuid primary key,
    org_id uuid not null,
    branch_id uuid not null,
    user_id uuid not null references users,
    created_at timestamptz not null,
    foreign key (org_id, branch_id) references branches (org_id, id)
);

create table count_lines (
    id uuid primary key default gen_random_uuid(),
    -- Null until the branch's count is posted.
    count_id uuid references counts,
    branch_id uuid not null references branches,
    product_id uuid not null references products,
    counted_qty numeric(12, 3) not null check (counted_qty >= 0),
    expected_qty numeric(14, 3) not null,
    unit_cost numeric(12, 2) not null,
    -- The newest movement that expected_qty includes.
    last_movement_seq bigint not null,
    counted_at timestamptz not null
);
create unique index on count_lines (branch_id, product_id) where count_id is null;
create index on count_lines (count_id);
