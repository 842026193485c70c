import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import httpx
import pytest

from stoopsweep.adapters.http_sms_sender import HttpSMSSender


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.received_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.send_response(204 if self.headers["Authorization"] == "Bearer gateway-token" else 401)
        self.end_headers()


@pytest.fixture
def gateway():
    with HTTPServer(("127.0.0.1", 0), GatewayHandler) as server:
        Thread(target=server.handle_request, daemon=True).start()
        yield server


async def send_sms(gateway, bearer_token):
    sender = HttpSMSSender(gateway_url=f"http://127.0.0.1:{gateway.server_port}", bearer_token=bearer_token)
    await sender.send_sms(recipient="+17185550142", body="Hello")


async def test_sms_is_posted_as_json(gateway):
    await send_sms(gateway, "gateway-token")

    assert gateway.received_body == {"to": "+17185550142", "body": "Hello"}


async def test_gateway_refusal_raises_error(gateway):
    with pytest.raises(httpx.HTTPStatusError, match="401"):
        await send_sms(gateway, "outdated-token")
