-- Generates a random fleet in SQL, because millions of rows would take too long through the API.

CREATE OR REPLACE FUNCTION pick_word(words text) RETURNS text LANGUAGE sql AS $$
    SELECT word FROM unnest(string_to_array(words, ' ')) AS word ORDER BY random() LIMIT 1
$$;

CREATE OR REPLACE FUNCTION pick_city() RETURNS text LANGUAGE sql RETURN pick_word(
    'Warszawa Łódź Poznań Gdańsk Kraków Wrocław Berlin München Köln Düsseldorf Hamburg Nürnberg Rotterdam Antwerpen '
    'Liège Paris Lyon Orléans Madrid Málaga Zaragoza Milano Verona Wien Zürich Praha Plzeň Győr Malmö København '
    'Львів Київ Одеса');

-- A winding road through Europe for each road_seed, in steps of about 250 m.
CREATE OR REPLACE FUNCTION calculate_road_lat(road_seed float8, step integer) RETURNS float8 LANGUAGE sql IMMUTABLE
    RETURN 49 + 4 * sin(road_seed + step * 0.0004) + 0.008 * sin(step * 0.13);
CREATE OR REPLACE FUNCTION calculate_road_lon(road_seed float8, step integer) RETURNS float8 LANGUAGE sql IMMUTABLE
    RETURN 13 + 11 * sin(road_seed * 1.618 + step * 0.0003) + 0.012 * sin(step * 0.09);

-- Each driver has a session, whose refresh token is the driver's ID.
CREATE OR REPLACE FUNCTION seed_drivers(driver_count integer) RETURNS uuid[] LANGUAGE sql AS $$
    WITH drivers AS (
        INSERT INTO users (id, role, state, email, display_name, language, created_at)
        SELECT gen_random_uuid(), 'driver', 'active', gen_random_uuid() || '@kilopost.test',
            pick_word('Marek Łukasz Jürgen Sören José Iñaki Олег Тарас Piotr Anke Zoltán Pavel') || ' '
                || pick_word('Kowal Now Mül Schröd Garc Fern Шевч Ковал Wiśn Bau Horv Dvoř')
                || pick_word('ski ak er mann ía ández енко ьчук iewski áth ák ez'),
            pick_word('en de pl es uk'), now()
        FROM generate_series(1, driver_count)
        RETURNING id
    ), inserted_sessions AS (
        INSERT INTO sessions (id, user_id, refresh_token_hash, expires_at)
        SELECT gen_random_uuid(), id, sha256(id::text::bytea), now() + interval '1 day' FROM drivers
    )
    SELECT array_agg(id) FROM drivers
$$;

-- Inserts one delivery for each element of driver_ids. Its fixes are the steps up to 0, and its stops lie beyond.
-- Half of the deliveries en route have a route line.
CREATE OR REPLACE FUNCTION seed_deliveries(driver_ids uuid[], fix_count integer, is_unloaded boolean)
RETURNS SETOF deliveries LANGUAGE sql AS $$
    WITH roads AS MATERIALIZED (
        SELECT gen_random_uuid() AS id, driver_id, random() * 10000 AS seed,
            now() - interval '1 minute' - is_unloaded::integer * random() * interval '2 years' AS last_at
        FROM unnest(driver_ids) AS driver_id
    ), trips AS (
        SELECT *, last_at - fix_count * interval '10 seconds' AS started_at FROM roads ORDER BY last_at
    ), inserted_fixes AS (
        INSERT INTO position_fixes
            (delivery_id, client_id, driver_id, at, lat, lon, speed_kmh, heading, accuracy_m, segment_cm)
        SELECT id, md5(id::text || step)::uuid, driver_id, last_at + step * interval '10 seconds',
            round(calculate_road_lat(seed, step) * 1e6 + random() * 100) / 1e6,
            round(calculate_road_lon(seed, step) * 1e6 + random() * 100) / 1e6,
            70 + random() * 20, random() * 360, 3 + random() * 20, CASE WHEN step = 1 - fix_count THEN 0 ELSE 25000 END
        FROM (SELECT *, generate_series(1 - fix_count, 0) AS step FROM trips) AS steps
    ), inserted_routes AS (
        INSERT INTO delivery_routes (delivery_id, line)
        SELECT id, (
            -- A big-endian WKB LineString.
            SELECT '\x0000000002'::bytea || int4send(count(*)::integer) || string_agg(
                float8send(calculate_road_lon(seed, step)) || float8send(calculate_road_lat(seed, step)), '')
            FROM generate_series(-100, 1900, 2) AS step)
        FROM trips WHERE NOT is_unloaded AND random() < 0.5
    ), inserted_points AS (
        INSERT INTO points (id, delivery_id, name, type, lat, lon, radius_m, state, due_at, generated, sort_index)
        SELECT gen_random_uuid(), id, 'Depot ' || pick_city(), 'task',
            calculate_road_lat(seed, index * 600), calculate_road_lon(seed, index * 600), 200,
            CASE WHEN is_unloaded THEN 'done' ELSE 'pending' END,
            last_at + index * (2 + random() * 2) * interval '1 hour', false, index - 1
        FROM trips, generate_series(1, 3) AS index
    ), inserted_checklists AS (
        INSERT INTO checklist_items (id, delivery_id, sort_index, label, requires_photo, required_since, done_at)
        SELECT gen_random_uuid(), id, index, pick_word('Tyres Straps Seal Documents'), false, started_at, started_at
        FROM trips, generate_series(0, 2) AS index
    ), inserted_assignments AS (
        INSERT INTO assignments (delivery_id, driver_id, joined_at) SELECT id, driver_id, started_at FROM trips
    ), inserted_status_changes AS (
        INSERT INTO status_changes
            (delivery_id, sequence, id, client_id, from_status, to_status, actor, actor_id, outcome, at, occurred_at)
        SELECT id, 0, gen_random_uuid(), gen_random_uuid(), 'CHECKLIST_DONE', 'IN_TRANSIT', 'driver', driver_id,
            'applied', started_at, started_at
        FROM trips
    )
    INSERT INTO deliveries (id, code, title, vehicle_plate, operator_id, driver_id, created_at, started_at, ended_at,
        status, status_since, distance_cm, next_lookahead_cm, last_lat, last_lon, last_heading, last_position_at,
        last_signal_at)
    SELECT id, upper(right(id::text, 12)),
        pick_city() || ' → ' || pick_city() || ', ' || pick_word('pallets steel fruit paper furniture tyres'),
        pick_word('WGM PO KR B HH M AA BC') || ' ' || upper(left(driver_id::text, 5)),
        (SELECT id FROM users WHERE role = 'operator'), driver_id, started_at, started_at,
        CASE WHEN is_unloaded THEN last_at END, CASE WHEN is_unloaded THEN 'UNLOADED' ELSE 'IN_TRANSIT' END, started_at,
        (fix_count - 1) * 25000::bigint, (fix_count - 1) * 25000::bigint + random() * 500000,
        calculate_road_lat(seed, 0), calculate_road_lon(seed, 0), random() * 360, last_at, last_at
    FROM trips
    RETURNING *
$$;
