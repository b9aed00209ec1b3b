"""The association files that let iOS and Android open shared links in the app."""

from typing import Any

from fastapi import APIRouter

from tallyhoop.dependencies import AppSettings

_LINK_PATTERNS = ("/g/*", "/e/*", "/t/*", "/claim/*", "/join/*")

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> dict[str, Any]:
    components = [{"/": pattern} for pattern in _LINK_PATTERNS]
    return {"applinks": {"details": [{"appIDs": settings.apple_app_ids, "components": components}]}}


@router.get("/assetlinks.json")
async def get_android_association(settings: AppSettings) -> list[dict[str, Any]]:
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
