from importlib import import_module


def test_every_scheduled_task_is_registered():
    # Imported late, because the module reads the settings.
    app = import_module("visitseal.worker").app
    app.loader.import_default_modules()

    assert {entry["task"] for entry in app.conf.beat_schedule.values()} <= set(app.tasks)
