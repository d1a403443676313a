-- Tells the server that this database has been restored from a backup, of any release. Before it
-- answers anyone, it then has devices load everything afresh, and pauses links and members.
create table if not exists restore_unfinished ();

-- For a server that is running already.
select from graphile_worker.add_job('finishRestore');
