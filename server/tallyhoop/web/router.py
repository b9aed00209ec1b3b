from fastapi import APIRouter

from tallyhoop.web import app_links, pages

router = APIRouter(tags=["web"])
router.include_router(pages.router)
router.include_router(app_links.router)
