-- Rows that tills cache carry the id of the transaction that last wrote them.
create function set_change_xid() returns trigger language plpgsql as $$
begin
    new.change_xid := pg_current_xact_id();
    return new;
end
$$;

create table products (
    id uuid primary key,
    org_id uuid not null references organizations,
    sku text not null,
    sku_key text not null,
    barcode text,
    barcode_key text,
    name text not null,
    category text,
    unit text not null,
    price numeric(12, 2) not null check (price >= 0),
    cost numeric(12, 2) not null check (cost >= 0),
    tax_rate numeric(6, 3) not null default 0 check (tax_rate between 0 and 100),
    search_text text not null,
    archived boolean not null default false,
    -- A deleted row stays as a tombstone, so tills drop it and a queued sale still resolves it.
    deleted boolean not null default false check (archived or not deleted),
    change_xid xid8 not null default pg_current_xact_id()
);
create unique index products_sku_unique on products (org_id, sku_key) where not deleted;
create unique index products_barcode_unique on products (org_id, barcode_key)
    where not deleted and barcode_key is not null;
create index on products (org_id, name, id);
create index on products (org_id, change_xid);
create trigger set_change_xid before update on products for each row execute function set_change_xid();

create table stock (
    branch_id uuid not null references branches,
    product_id uuid not null references products,
    quantity numeric(12, 3) not null default 0,
    reserved numeric(12, 3) not null default 0,
    min_quantity numeric(12, 3) not null default 0 check (min_quantity >= 0),
    counted_at timestamptz,
    low_alert_day date,
    updated_at timestamptz not null,
    change_xid xid8 not null default pg_current_xact_id(),
    primary key (product_id, branch_id)
);
create index on stock (branch_id, change_xid);
create trigger set_change_xid before update on stock for each row execute function set_change_xid();

create table stock_movements (
    id uuid primary key,
    seq bigint generated always as identity,
    branch_id uuid not null,
    product_id uuid not null,
    type text not null,
    quantity numeric(12, 3) not null,
    quantity_after numeric(12, 3) not null,
    reason text,
    ref_id uuid,
    user_id uuid not null references users,
    created_at timestamptz not null,
    foreign key (product_id, branch_id) references stock,
    check (
        type in ('in', 'transfer_in', 'return') and quantity > 0
        or type in ('out', 'transfer_out', 'sale') and quantity < 0
        or type = 'adjust' and quantity <> 0
    )
);
create index on stock_movements (product_id, branch_id, seq);
create index on stock_movements (branch_id, seq);

create table promotions (
    id uuid primary key,
    org_id uuid not null references organizations,
    name text not null,
    kind text not null,
    value numeric(12, 2),
    buy_qty integer,
    get_qty integer,
    product_ids uuid[],
    starts_at timestamptz not null,
    ends_at timestamptz not null check (ends_at >= starts_at),
    active boolean not null,
    deactivated_at timestamptz,
    created_at timestamptz not null,
    change_xid xid8 not null default pg_current_xact_id(),
    check (
        (
            kind = 'percent' and value between 0 and 100
            or kind = 'fixed' and value >= 0
            or kind = 'buy_x_get_y' and buy_qty > 0 and get_qty > 0
        ) is true
    )
);
create index on promotions (org_id, change_xid);
create trigger set_change_xid before update on promotions for each row execute function set_change_xid();

create table customers (
    id uuid primary key,
    org_id uuid not null references organizations,
    name text not null,
    tax_id text,
    phone text,
    credit_limit numeric(12, 2) not null default 0 check (credit_limit >= 0),
    balance numeric(14, 2) not null default 0,
    search_text text not null,
    archived boolean not null default false,
    deleted boolean not null default false check (archived or not deleted),
    change_xid xid8 not null default pg_current_xact_id()
);
create index on customers (org_id, name, id);
create index on customers (org_id, change_xid);
create trigger set_change_xid before update on customers for each row execute function set_change_xid();
