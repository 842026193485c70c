OVERSIZED_BODY = b" " * (2 * 1024 * 1024 + 1)
JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_returns_error_body(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_validation_error_names_field(anonymous_client):
    response = await anonymous_client.post("/auth/request", json={})

    assert response.json() == {
        "code": "invalid_input",
        "message": "identifier: Field required",
        "fields": {"identifier": "Field required"},
    }


async def test_text_with_nul_character_is_refused(client):
    response = await client.patch("/me", json={"displayName": "A\x00da"})

    assert response.status_code == 422


async def test_oversized_body_error_names_limit(anonymous_client):
    response = await anonymous_client.post("/auth/request", content=OVERSIZED_BODY, headers=JSON_HEADERS)

    assert response.json() == {"code": "payload_too_large", "message": "body exceeds the limit of 2 MB"}


async def test_oversized_chunked_body_is_refused(anonymous_client):
    async def stream_body():
        yield OVERSIZED_BODY

    response = await anonymous_client.post("/auth/request", content=stream_body(), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
