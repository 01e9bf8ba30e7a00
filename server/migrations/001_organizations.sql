create table organizations (
    id uuid primary key,
    name text not null,
    currency text not null check (currency ~ '^[A-Z]{3}$'),
    time_zone text not null,
    created_at timestamptz not null
);

create table branches (
    id uuid primary key,
    org_id uuid not null references organizations,
    name text not null,
    active boolean not null default true,
    seq bigint generated always as identity,
    unique (org_id, id)
);

create table users (
    id uuid primary key,
    org_id uuid not null references organizations,
    name text not null,
    -- Both are null once a deletion request has erased the user.
    email text constraint users_email_unique unique,
    password_hash text,
    role text not null check (role in ('admin', 'manager', 'cashier', 'clerk', 'driver')),
    disabled boolean not null default false,
    created_at timestamptz not null
);
create index on users (org_id);

create table user_branches (
    user_id uuid not null references users,
    branch_id uuid not null references branches,
    primary key (user_id, branch_id)
);

create table sessions (
    token_hash text primary key,
    user_id uuid not null references users,
    expires_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_failures (
    email text not null,
    ip_address text not null,
    failed_at timestamptz not null
);
create index on sign_in_failures (email, failed_at);
create index on sign_in_failures (ip_address, failed_at);

create table notifications (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    org_id uuid not null references organizations,
    user_id uuid not null references users,
    branch_id uuid references branches,
    kind text not null,
    ref_id uuid,
    title text not null,
    body text not null,
    created_at timestamptz not null,
    read_at timestamptz
);
create index on notifications (user_id, seq);
create index on notifications (ref_id) where read_at is null;

create table flags (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    org_id uuid not null,
    branch_id uuid not null,
    kind text not null,
    ref_id uuid not null,
    user_id uuid not null references users,
    amount numeric(24, 2),
    message text not null,
    details jsonb,
    created_at timestamptz not null,
    seen_at timestamptz,
    seen_by uuid references users,
    note text,
    foreign key (org_id, branch_id) references branches (org_id, id)
);
create index on flags (branch_id, seq) where seen_at is not null;
create index on flags (branch_id, seq) where seen_at is null;
create index on flags (ref_id);

create table password_resets (
    user_id uuid primary key references users,
    code_hash text not null,
    attempt_count integer not null default 0,
    created_at timestamptz not null
);

create table deletion_requests (
    id uuid primary key,
    org_id uuid not null references organizations,
    user_id uuid not null references users,
    status text not null check (status in ('open', 'done')),
    created_at timestamptz not null
);
create unique index on deletion_requests (user_id) where status = 'open';
