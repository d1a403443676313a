-- Devices have seen changes that the backup lacks. This makes each of them load the Library afresh.
update workspaces
set change_number = change_number + 1000000000, forgotten_up_to = change_number + 1000000000;
