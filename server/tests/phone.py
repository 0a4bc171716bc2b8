"""A signed-in client of the sync, group, media and share routes."""

import hashlib
import io
import uuid
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from flask import Flask
from PIL import Image
from sqlalchemy import update
from werkzeug.test import TestResponse

from lotmark.accounts.models import User
from lotmark.accounts.sessions import start_session
from lotmark.clock import get_current_time_ms
from lotmark.extensions import db
from tests.factories import create_account

PDF_CONTENT = b"%PDF-1.7\nreport"
VIDEO_CONTENT = b"\x00\x00\x00\x18ftypmp42" + bytes(2000)

REQUIRED_FIELDS: dict[str, dict[str, Any]] = {
    "report": {"title": "Lot A", "date": "2027-01-11", "language": "en"},
    "item": {"name": "Carton", "position": 1},
    "defect": {"defectClass": "major"},
    "photo": {"kind": "photo", "description": "Side view", "sequenceNumber": 1, "position": 1},
    "note": {"updatedAt": 1},
    "attachment": {"kind": "pdf", "name": "Spec"},
}


def create_id() -> str:
    return str(uuid.uuid4())


def create_jpeg(size: tuple[int, int] = (64, 48), color: str = "red", **save_options: Any) -> bytes:
    output = io.BytesIO()
    Image.new("RGB", size, color).save(output, "JPEG", **save_options)
    return output.getvalue()


def get_md5(content: bytes) -> str:
    return hashlib.md5(content).hexdigest()


def get_error(response: TestResponse) -> tuple[int, str]:
    return response.status_code, response.get_json()["code"]


def list_media_files(app: Flask) -> list[Path]:
    return [path for path in Path(app.config["MEDIA_DIRECTORY"]).rglob("*") if path.is_file()]


def build_update(entity: str, entity_id: str, fields: dict[str, Any], **overrides: Any) -> dict[str, Any]:
    event = {"id": create_id(), "entity": entity, "entityId": entity_id, "operation": "update", "fields": fields}
    return {**event, "changedAt": get_current_time_ms(), "baseRevision": 0, **overrides}


def build_create(entity: str, entity_id: str, **fields: Any) -> dict[str, Any]:
    all_fields = {"createdAt": 1, **REQUIRED_FIELDS.get(entity, {}), **fields}
    return build_update(entity, entity_id, all_fields, operation="create")


def build_delete(entity: str, entity_id: str, **overrides: Any) -> dict[str, Any]:
    return build_update(entity, entity_id, {"deletedAt": get_current_time_ms()}, operation="delete", **overrides)


@dataclass(frozen=True)
class Report:
    """An enrolled report with one item and one photo, named "Side"."""

    id: str
    item_id: str
    photo_id: str

    def build_photo(self, photo_id: str, name: str, **fields: Any) -> dict[str, Any]:
        return build_create("photo", photo_id, **{"reportId": self.id, "itemId": self.item_id, "name": name, **fields})


class Phone:
    def __init__(self, app: Flask, *, is_pro: bool = False) -> None:
        self.app = app
        self.account = create_account(app, is_pro=is_pro)
        self.client = app.test_client()
        self.client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.account.token}"

    def expire_plan(self) -> None:
        with self.app.app_context():
            db.session.execute(update(User).where(User.id == self.account.id).values(pro_expires_at=1))
            db.session.commit()

    def revoke_session(self) -> None:
        with self.app.app_context():
            start_session(db.session.get_one(User, self.account.id), "another-device")

    def create_report(self) -> Report:
        report = Report(create_id(), create_id(), create_id())
        self.client.post("/reports", json={"id": report.id})
        item = build_create("item", report.item_id, reportId=report.id)
        events = [build_create("report", report.id), item, report.build_photo(report.photo_id, "Side")]
        assert self.push(report.id, *events) == [None, None, None]
        return report

    def send_push(self, scope_id: str, *events: Any, clock_offset_ms: int = 0) -> TestResponse:
        body = {"scope": scope_id, "sentAt": get_current_time_ms() + clock_offset_ms, "events": events}
        return self.client.post("/sync/changes", json=body)

    def push(self, scope_id: str, *events: dict[str, Any], clock_offset_ms: int = 0) -> list[str | None]:
        """Return each event's rejection code, or None where it was accepted."""
        response = self.send_push(scope_id, *events, clock_offset_ms=clock_offset_ms)
        assert response.status_code == 200, response.get_json()
        return [result["code"] for result in response.get_json()["results"]]

    def send_pull(self, scope_id: str, since: int = 0) -> TestResponse:
        return self.client.get("/sync/changes", query_string={"scope": scope_id, "since": since})

    def pull(self, scope_id: str, since: int = 0) -> dict[str, Any]:
        response = self.send_pull(scope_id, since)
        assert response.status_code == 200, response.get_json()
        return dict(response.get_json())

    def get_fields(self, scope_id: str, row_id: str) -> dict[str, Any]:
        return next(dict(row["fields"]) for row in self.pull(scope_id)["rows"] if row["id"] == row_id)

    def send_upload(self, row_id: str, content: bytes, **query: str) -> TestResponse:
        return self.client.put(f"/media/{row_id}", data=content, query_string={"md5": get_md5(content), **query})

    def upload(self, row_id: str, content: bytes, **query: str) -> str:
        response = self.send_upload(row_id, content, **query)
        assert response.status_code == 200, response.get_json()
        return str(response.get_json()["cloudId"])

    def start_group(self, report_id: str) -> str:
        """Return the join code."""
        return str(self.client.post("/groups", json={"reportId": report_id}).get_json()["group"]["joinCode"])

    def join_group(self, join_code: str) -> TestResponse:
        return self.client.post("/groups/join", json={"joinCode": join_code})

    def get_group(self, group_id: str) -> dict[str, Any]:
        return dict(self.client.get(f"/groups/{group_id}").get_json())

    def remove_member(self, group_id: str, member: "Phone") -> TestResponse:
        return self.client.delete(f"/groups/{group_id}/members/{member.account.id}")

    def share_file(self, link_id: str, content: bytes = PDF_CONTENT, file_name: str = "Lot A.pdf") -> TestResponse:
        query = {"md5": get_md5(content), "fileName": file_name}
        return self.client.put(f"/shares/{link_id}", data=content, query_string=query)
