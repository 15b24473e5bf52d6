from fastapi import APIRouter

router = APIRouter(tags=["shift_reviews"])
