-- A company as release 0.1.0 stored it, at revision 0011. Ids are derived from readable keys.
INSERT INTO companies (id, name, country, currency, time_zone, created_at)
VALUES (md5('company')::uuid, 'Spree Security', 'DE', 'EUR', 'Europe/Berlin', now());

CREATE TEMPORARY VIEW authorship AS
SELECT md5('company')::uuid AS company_id, md5('maya')::uuid AS created_by, now() AS created_at;

INSERT INTO employees (
    company_id, created_by, created_at, id, email, full_name, folded_name, role, status,
    hire_date, annual_leave_days, working_days, works_on_holidays
)
SELECT authorship.*, md5(key)::uuid, key || '@example.com', initcap(key), key, 'manager', 'active',
    '2026-01-01', 14, '{0,1,2,3,4}', false
FROM authorship, unnest(ARRAY['maya', 'jonas']) AS key;

INSERT INTO verification_points (company_id, created_by, created_at, id, name, methods, qr_code)
SELECT authorship.*, md5('gate')::uuid, 'North Gate', '{qr}', 'gate' FROM authorship;

-- Jonas covers Maya's leave on 8 March. The shift of 9 March is his own.
INSERT INTO shifts (
    company_id, created_by, created_at, id, employee_id, point_id, date, planned_start,
    planned_end, status, late, recorded_offline, break_seconds
)
SELECT authorship.*, md5(day::text)::uuid, md5('jonas')::uuid, md5('gate')::uuid, day,
    day + timetz '08:00Z', day + timetz '16:00Z', 'planned', false, false, 0
FROM authorship, unnest(ARRAY['2027-03-08', '2027-03-09']::date[]) AS day;

INSERT INTO requests (
    company_id, created_by, created_at, id, employee_id, type, status, step_index, step_count,
    step_department_ids, step_title_ids, updated_at, leave_type, start_date, end_date, leave_days,
    cover_employee_id, covered_shift_ids
)
SELECT authorship.*, md5('leave')::uuid, md5('maya')::uuid, 'leave', 'approved', 1, 1,
    '{}', '{}', now(), 'annual', '2027-03-08', '2027-03-08', 1,
    md5('jonas')::uuid, ARRAY[md5('2027-03-08')::uuid]
FROM authorship;

INSERT INTO leave_adjustments (
    company_id, created_by, created_at, id, employee_id, year, days, reason
)
SELECT authorship.*, md5(reason)::uuid, md5('maya')::uuid, 2027, days, reason
FROM authorship,
    (VALUES (-3, 'Leave already used before the import'), (-2, 'Part year')) AS row (days, reason);

INSERT INTO assets (company_id, created_by, created_at, id, employee_id, item, folded_text, given_at)
SELECT authorship.*, md5('radio')::uuid, md5('jonas')::uuid, 'Radio', 'radio', '2026-06-01'
FROM authorship;

-- PostgreSQL compresses this content.
INSERT INTO files (company_id, created_by, created_at, id, kind, size_bytes, content)
SELECT authorship.*, md5('notice')::uuid, 'pdf', 60000, repeat('notice', 10000)::bytea
FROM authorship;
