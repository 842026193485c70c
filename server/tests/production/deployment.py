"""Runs the production entry points as real processes."""

import asyncio
import json
import os
import re
import signal
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from httpx import AsyncClient, TransportError

from tests.support.mailbox import Mailbox

PROGRAM_DIRECTORY = Path(sys.executable).parent
TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.2


@dataclass(frozen=True)
class Deployment:
    directory: Path
    environment: dict[str, str]
    mailbox: Mailbox
    client: AsyncClient

    async def start_process(self, command):
        program, *arguments = command
        with (
            (self.directory / f"{program}.stdout").open("ab") as stdout,
            (self.directory / f"{program}.stderr").open("ab") as stderr,
        ):
            return await asyncio.create_subprocess_exec(
                sys.executable,
                PROGRAM_DIRECTORY / program,
                *arguments,
                cwd=self.directory,
                env=self.environment,
                stdout=stdout,
                stderr=stderr,
                start_new_session=True,
            )

    async def run_command(self, command):
        process = await self.start_process(command)
        assert await process.wait() == 0, self.read_output(command[0])

    @asynccontextmanager
    async def run_service(self, command):
        process = await self.start_process(command)
        try:
            yield
        except Exception as error:
            error.add_note(self.read_output(command[0]))
            raise
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            await process.wait()

    async def wait_until_ready(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                with suppress(TransportError):
                    if (await self.client.get("/ready")).is_success:
                        return
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    def read_output(self, program):
        return "".join(path.read_text() for path in self.directory.glob(f"{program}.std*"))

    def read_log_records(self, program):
        # The text after the last line break can be an unfinished line.
        *lines, _ = (self.directory / f"{program}.stdout").read_text().split("\n")
        return [json.loads(line) for line in lines]

    async def wait_for_log_record(self, program, **fields):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                for record in self.read_log_records(program):
                    if fields.items() <= record.items():
                        return record
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def sign_in(self, email):
        response = (await self.client.post("/auth/request", json={"identifier": email})).raise_for_status()
        message = await asyncio.wait_for(self.mailbox.messages.get(), TIMEOUT_SECONDS)
        assert message["To"] == email
        code = re.search(r"\d{6}", message.get_content()).group()
        verification = await self.client.post("/auth/verify", json={"identifier": email, "code": code})
        token = verification.raise_for_status().json()["token"]
        return Account(self.client, token=token, code=code, request_id=response.headers["X-Request-ID"])


@dataclass(frozen=True)
class Account:
    client: AsyncClient
    token: str
    code: str
    # Of the request for the sign-in code.
    request_id: str

    async def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return await self.client.request(method, path, headers=headers, **options)

    async def call_api(self, method, path, **options):
        return (await self.send_request(method, path, **options)).raise_for_status().json()

    async def join_campaign(self):
        [campaign] = (await self.call_api("GET", "/campaigns"))["items"]
        await self.call_api("POST", f"/campaigns/{campaign['id']}/join")
        return campaign["id"]
