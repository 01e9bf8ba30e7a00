-- Days on which a product's returns exceeded its sales. Ranking products allows for them.
create index on product_totals_by_day (scope_id, start_day) where total < 0;

create index on sales (branch_id, created_at, id) where customer_id is not null;
