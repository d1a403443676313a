-- Devices have seen changes that the backup lacks. This makes each of them load everything afresh.
select setval('row_changes_number_seq', nextval('row_changes_number_seq') + 1000000000);
update workspaces
set change_number = change_number + 1000000000, forgotten_up_to = change_number + 1000000000,
  rows_forgotten_up_to = currval('row_changes_number_seq');
