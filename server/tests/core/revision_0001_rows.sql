-- A group of two, as release 1.0.0 stores it. One member has not chosen a name.
INSERT INTO campaigns (id, name, description, region, time_zone, is_published, rewards_enabled)
VALUES (
    gen_random_uuid(), 'Citywide', '', ST_Multi(ST_MakeEnvelope(-74.1, 40.6, -73.9, 40.8, 4326)),
    'America/New_York', true, false
);

INSERT INTO areas (id, campaign_id, kind, code, name, is_retired, is_from_region, boundary)
SELECT gen_random_uuid(), id, 'neighborhood', 'BK0602', 'Park Slope', false, false, region FROM campaigns;

INSERT INTO users (id, display_name, points, total_bags, total_pounds, location_share, created_at)
SELECT gen_random_uuid(), display_name, 0, 0, 0, 'logging', '2027-01-01T00:00Z'
FROM unnest(ARRAY['Zoë Núñez', NULL]) AS display_name;

INSERT INTO groups (
    id, campaign_id, name, type, description, home_area_id, requires_approval, member_count, created_at
)
SELECT gen_random_uuid(), campaign_id, 'Block Club', 'block', '', id, false, 2, '2027-01-01T00:00Z' FROM areas;

INSERT INTO memberships (group_id, user_id, role, joined_at)
SELECT groups.id, users.id, CASE WHEN display_name IS NULL THEN 'member' ELSE 'organizer' END, '2027-01-02T00:00Z'
FROM groups, users;
