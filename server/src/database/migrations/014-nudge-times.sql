-- When a wait is next looked at. As a task, this cost more than the text that started the wait.
alter table conversations add nudge_at timestamptz;
create index conversations_to_nudge on conversations (nudge_at) where nudge_at is not null;

with planned as (
  delete from graphile_worker._private_jobs job using graphile_worker._private_tasks task
  where task.id = job.task_id and task.identifier = 'nudge-about-wait'
  returning job.payload)
update conversations set nudge_at = (payload ->> 'at')::timestamptz from planned
where business_id = (payload ->> 'businessId')::uuid
  and id = (payload -> 'input' ->> 'conversationId')::uuid
  and waiting_since is not null;
