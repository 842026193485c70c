import httpx

GATEWAY_TIMEOUT_SECONDS = 20


class HttpSMSSender:
    """Posts `{"to", "body"}` as JSON to an operator's own SMS gateway."""

    def __init__(self, *, gateway_url: str, bearer_token: str | None) -> None:
        self._gateway_url = gateway_url
        self._headers = {"Authorization": f"Bearer {bearer_token}"} if bearer_token else {}

    async def send_sms(self, *, recipient: str, body: str) -> None:
        async with httpx.AsyncClient(headers=self._headers, timeout=GATEWAY_TIMEOUT_SECONDS) as client:
            response = await client.post(self._gateway_url, json={"to": recipient, "body": body})
        response.raise_for_status()
