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
