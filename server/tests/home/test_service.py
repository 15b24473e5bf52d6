SETUP_STEPS = ["hasDepartments", "hasTitles", "hasStaff", "hasPoints", "hasShifts"]


async def test_new_company_has_zero_counts_and_empty_lists(other_company, shift):
    home = await other_company.manager.get_record("/home")

    assert home["shifts"] == []
    assert home["manager"]["setup"] == dict.fromkeys(SETUP_STEPS, False)
    assert home["manager"]["attendance"] == {
        "counts": {"total": 0, "onShift": 0, "notIn": 0, "later": 0},
        "notInShifts": [],
        "shifts": [],
    }


async def test_setup_progress_follows_the_records(manager, shift):
    await manager.create_record("/departments", name="Security")
    await manager.create_record("/titles", name="Guard")

    home = await manager.get_record("/home")

    assert home["manager"]["setup"] == dict.fromkeys(SETUP_STEPS, True)


async def test_employee_gets_no_manager_overview(employee):
    home = await employee.get_record("/home")

    assert (home["account"]["employeeId"], home["manager"]) == (employee.id, None)
